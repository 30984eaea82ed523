import { resolveApiUrl } from './config';

const devServerAddress = '192.168.1.20:8081';

describe('in development', () => {
  const sources = { configuredUrl: undefined, devServerAddress, isDevelopment: true };

  test("defaults to port 8080 of the dev server's host", () => {
    expect(resolveApiUrl(sources)).toBe('http://192.168.1.20:8080');
  });

  test('defaults to localhost when the dev server is unknown', () => {
    const apiUrl = resolveApiUrl({ ...sources, devServerAddress: undefined });
    expect(apiUrl).toBe('http://localhost:8080');
  });

  test('prefers a configured http URL', () => {
    const apiUrl = resolveApiUrl({ ...sources, configuredUrl: 'http://localhost:9000' });
    expect(apiUrl).toBe('http://localhost:9000');
  });
});

describe('in a release', () => {
  const sources = { devServerAddress, isDevelopment: false };

  test('uses an https URL without its trailing slash', () => {
    const apiUrl = resolveApiUrl({ ...sources, configuredUrl: 'https://example.org/guhar/' });
    expect(apiUrl).toBe('https://example.org/guhar');
  });

  test.each([
    undefined,
    '',
    'example.org',
    'https://',
    'http://example.org',
    'https://user:secret@example.org',
    'https://example.org/?key=1',
  ])('uses a host that never resolves when the URL is %p', (configuredUrl) => {
    expect(resolveApiUrl({ ...sources, configuredUrl })).toBe('https://unconfigured.invalid');
  });
});
