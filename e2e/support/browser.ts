import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '@rambla/dev/src/findChromium';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium() };
}
