import type { CrashReporter } from './types';

const EMAIL_ADDRESS = /[^\s@"'<>]+@[^\s@"'<>]+\.[a-z]{2,}/gi;
const JSON_WEB_TOKEN = /eyJ[\w-]*\.[\w-]*\.[\w-]*/g;

function redactSecrets(text: string): string {
  return text
    .replace(JSON_WEB_TOKEN, '[token]')
    .replace(EMAIL_ADDRESS, '[email]');
}

/** Reports a copy of `error` without e-mail addresses, tokens or properties. */
export function reportError(reporter: CrashReporter, error: unknown): void {
  const source = error instanceof Error ? error : new Error(String(error));
  const report = new Error(redactSecrets(source.message));
  report.name = source.name;
  report.stack = source.stack?.replace(source.message, report.message);
  reporter.recordError(report);
}
