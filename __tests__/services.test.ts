import { releaseUrls } from '../app.json';
import { reportError } from '../src/services/reportError';
import { requireHttps } from '../src/services/requireHttps';

const EMAIL = 'alex+fantasy@example.co.uk';
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-bmF0_dXJl';

function createReport(error: unknown): Error {
  const recordError = jest.fn();
  reportError({ recordError }, error);
  return recordError.mock.calls[0][0];
}

describe('a crash report', () => {
  const secrets = `${EMAIL} with ${TOKEN}`;
  const rewordedError = new Error(`Failed for ${secrets}`);
  // Reading `stack` fixes its text before the message changes.
  Object.assign(rewordedError, {
    stack: rewordedError.stack,
    message: 'Sign-in failed',
  });

  it.each([
    ['the message', new Error(`Failed for ${secrets}`)],
    ['a message with a replacement pattern', new Error(`$& ${secrets}`)],
    ['the stack alone', rewordedError],
    ['a property', Object.assign(new Error('Failed'), { headers: secrets })],
    ['a thrown string', secrets],
  ])('carries no e-mail address or token from %s', (_source, error) => {
    const report = createReport(error);
    const content = JSON.stringify(report, Object.getOwnPropertyNames(report));

    expect(content).not.toContain(EMAIL);
    expect(content).not.toContain(TOKEN);
  });

  it("keeps the error's name, wording and stack frames", () => {
    const report = createReport(new TypeError(`No account for ${EMAIL}`));

    expect(report).toMatchObject({
      name: 'TypeError',
      message: 'No account for [email]',
      stack: expect.stringContaining('services.test.ts'),
    });
  });
});

describe('requireHttps', () => {
  it('accepts the addresses in app.json', () => {
    expect(requireHttps(releaseUrls)).toEqual(releaseUrls);
  });

  it.each(['http://example.com', 'example.com', ''])('rejects "%s"', apiUrl => {
    expect(() => requireHttps({ ...releaseUrls, apiUrl })).toThrow(
      'must start with https://',
    );
  });
});
