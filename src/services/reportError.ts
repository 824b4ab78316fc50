import type { CrashReporter } from './types';

const EMAIL_ADDRESS = /[^\s@"'<>]+@[^\s@"'<>]+\.[a-z]{2,}/gi;
const JSON_WEB_TOKEN = /eyJ[\w-]*\.[\w-]*\.[\w-]*/g;

function redactSecrets(text: string): string {
  return text
    .replace(JSON_WEB_TOKEN, '[token]')
    .replace(EMAIL_ADDRESS, '[email]');
}

/** Copies `error` without e-mail addresses, tokens or its other properties. */
export function redactError(error: unknown): Error {
  const source = error instanceof Error ? error : new Error(String(error));
  const copy = new Error(redactSecrets(source.message));
  copy.name = source.name;
  copy.stack = source.stack && redactSecrets(source.stack);
  return copy;
}

export function reportError(reporter: CrashReporter, error: unknown): void {
  reporter.recordError(redactError(error));
}
