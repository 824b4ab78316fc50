import { format } from 'node:util';

// react-native-modal uses an API that React Native has deprecated.
const EXPECTED_WARNING = /InteractionManager has been deprecated/;

// Hermes lacks this API, so the app has to work without it.
Reflect.deleteProperty(Intl, 'PluralRules');

// Unlike Node's parser, the one on a phone throws on a malformed escape.
Object.assign(globalThis, {
  URLSearchParams: jest.requireActual(
    'react-native/Libraries/Blob/URLSearchParams',
  ).URLSearchParams,
});

let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      consoleMessages.push(format(...parts));
    });
  }
});

afterEach(() => {
  const messages = consoleMessages.filter(text => !EXPECTED_WARNING.test(text));
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
