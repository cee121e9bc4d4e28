/** Google Play's limit for `versionCode`. */
const MAX_BUILD_NUMBER = 2_100_000_000;

export function parseBuildNumber(text: string): number {
  const buildNumber = Number(text);
  if (!Number.isInteger(buildNumber) || buildNumber < 1 || buildNumber > MAX_BUILD_NUMBER) {
    throw new Error(
      `BUILD_NUMBER must be an integer from 1 to ${MAX_BUILD_NUMBER}, received "${text}"`,
    );
  }
  return buildNumber;
}
