import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import ts from 'typescript';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const CLASS_HOLDER_NAME = /class(es|Name)?$/i;
// NativeWind compiles these, but applies them always or only in part.
const MISAPPLIED_CLASS = /^(first|last|odd|even):|^(truncate$|ring)/;

/** The words of the strings given to `className`, `sizeClass` and the like. */
function listClassNames(node: ts.Node, isInsideHolder = false): string[] {
  if (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node)) {
    const isOperand = ts.isBinaryExpression(node.parent);
    return isInsideHolder && !isOperand ? node.text.match(/\S+/g) ?? [] : [];
  }
  const name = ts.getNameOfDeclaration(node as ts.Declaration)?.getText();
  const isHolder = isInsideHolder || CLASS_HOLDER_NAME.test(name ?? '');
  return node.getChildren().flatMap(child => listClassNames(child, isHolder));
}

function listSourceClassNames(): string[] {
  const directory = path.join(ROOT_DIRECTORY, 'src');
  const classNames = readdirSync(directory, {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(file => file.endsWith('.tsx'))
    .flatMap(file => {
      const source = readFileSync(path.join(directory, file), 'utf8');
      return listClassNames(
        ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true),
      );
    });
  return [...new Set(classNames)];
}

/** Runs the two steps that NativeWind runs in Metro for a phone. */
function compileNativeRules() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  return cssToReactNativeRuntime(css).rules ?? {};
}

it('uses only classes that give a style on a phone', () => {
  const rules = compileNativeRules();
  const classNames = listSourceClassNames();

  const unsupportedClassNames = classNames.filter(
    className =>
      !rules[className]?.n?.some(rule => rule.d?.length) ||
      MISAPPLIED_CLASS.test(className),
  );

  expect(classNames).toEqual(expect.arrayContaining(['flex-1', 'text-gold']));
  expect(unsupportedClassNames).toEqual([]);
});
