/** Fails an EAS build of any profile but `development` that has no https dataset server. */
import { isReleaseApiUrl } from '../src/config';

const profile = process.env.EAS_BUILD_PROFILE;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (profile !== 'development' && !isReleaseApiUrl(apiUrl)) {
  console.error(
    `EXPO_PUBLIC_API_URL must be an https URL in the ${profile} profile, got "${apiUrl}". ` +
      'See docs/releasing.md.',
  );
  process.exitCode = 1;
}
