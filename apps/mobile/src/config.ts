const DEVELOPMENT_API_PORT = 8080;

/** `.invalid` never resolves (RFC 2606), so a sync fails and the bundled directory stays in use. */
const UNCONFIGURED_API_URL = 'https://unconfigured.invalid';

type ApiUrlSources = {
  /** The value of `EXPO_PUBLIC_API_URL` when the bundle was built. */
  configuredUrl: string | undefined;
  /** The dev server's `host:port`, which only Expo Go reports. */
  devServerAddress: string | undefined;
  isDevelopment: boolean;
};

/** Accepts an https URL with an optional port and path, and no credentials, query or fragment. */
export function isReleaseApiUrl(url: string): boolean {
  return /^https:\/\/[a-z0-9.-]+(:\d+)?(\/[^\s?#]*)?$/i.test(url);
}

/** Returns the dataset server's base URL. It never throws, because dialing must work without it. */
export function resolveApiUrl(sources: ApiUrlSources): string {
  const configuredUrl = sources.configuredUrl?.replace(/\/+$/, '') ?? '';
  if (!sources.isDevelopment) {
    return isReleaseApiUrl(configuredUrl) ? configuredUrl : UNCONFIGURED_API_URL;
  }
  const devServerHost = sources.devServerAddress?.replace(/:\d+$/, '') ?? 'localhost';
  return configuredUrl || `http://${devServerHost}:${DEVELOPMENT_API_PORT}`;
}
