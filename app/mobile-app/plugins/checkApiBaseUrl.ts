/** Expo sets NODE_ENV to `production` when it bundles a release. */
export function checkApiBaseUrl(environment: Partial<NodeJS.ProcessEnv>): void {
  const url = environment.EXPO_PUBLIC_API_URL;
  const isHttps = url !== undefined && URL.canParse(url) && new URL(url).protocol === 'https:';
  if (environment.NODE_ENV === 'production' && !isHttps) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received ${url || 'nothing'}`,
    );
  }
}
