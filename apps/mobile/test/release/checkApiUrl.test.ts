import { runTool } from './runTool';

function runCheck(profile: string, apiUrl: string) {
  const env = { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl };
  return runTool('tsx', ['scripts/checkApiUrl.ts'], { env });
}

test.each([
  ['preview', ''],
  ['production', ''],
  ['production', 'http://example.org'],
])('fails a %s build whose URL is %p', (profile, apiUrl) => {
  expect(runCheck(profile, apiUrl)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_API_URL must be an https URL'),
  });
});

test.each([
  ['development', ''],
  ['production', 'https://example.org'],
])('passes a %s build whose URL is %p', (profile, apiUrl) => {
  expect(runCheck(profile, apiUrl).status).toBe(0);
});
