import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import 'dotenv/config';
import { createApiPool } from '../support/apiPool';
import { DESKTOP_VIEWPORT, getLaunchOptions, PHONE_VIEWPORT } from '../support/browser';
import setUpPreview from '../support/globalSetup';
import { Phone } from '../support/Phone';
import { findAccessibilityViolations } from './accessibility';
import { emulateBrowserFontScale, emulateFontScale, emulateSafeArea } from './emulation';
import { loadScenes, waitUntilSettled, type Scene } from './scene';

const { values: options } = parseArgs({
  options: {
    output: { type: 'string' },
    file: { type: 'string' },
    match: { type: 'string', default: '' },
    width: { type: 'string' },
    height: { type: 'string' },
    'font-scale': { type: 'string' },
    axe: { type: 'boolean', default: false },
  },
});

/** Resolves to the problems found. */
async function captureScene(browser: Browser, scene: Scene, directory: string): Promise<string[]> {
  const problems: string[] = [];
  const apis = createApiPool();
  const { width, height } = scene.isDesktop ? DESKTOP_VIEWPORT : PHONE_VIEWPORT;
  const context = await browser.newContext({
    viewport: { width: Number(options.width ?? width), height: Number(options.height ?? height) },
    deviceScaleFactor: scene.isDesktop ? 1 : 2,
    locale: 'en-GB',
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => problems.push(error.message));
  try {
    // tsx wraps named functions in `__name`, also those that Playwright sends to the page.
    await page.addInitScript('window.__name = (value) => value');
    const scaleText = scene.isWebPage ? emulateBrowserFontScale : emulateFontScale;
    if (options['font-scale']) await scaleText(page, Number(options['font-scale']));
    if (!scene.isDesktop) await emulateSafeArea(page);
    await scene.prepare({ page, apis, phone: new Phone(page, apis.startApi) });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({ path: path.join(directory, `${scene.name}-${colorScheme}.png`) });
      if (options.axe) problems.push(...(await findAccessibilityViolations(page)));
    }
  } catch (error) {
    problems.push((error as Error).message);
    await page.screenshot({ path: path.join(directory, `${scene.name}-failed.png`) });
  }
  await context.close();
  await apis.stopAll();
  return [...new Set(problems)];
}

if (!options.output) {
  console.error(
    'Usage: npm run screenshots -- --output DIRECTORY [--file NAME] [--match REGEX] ' +
      '[--width POINTS] [--height POINTS] [--font-scale FACTOR] [--axe]',
  );
  process.exit(1);
}

const stopPreview = await setUpPreview();
const browser = await chromium.launch(getLaunchOptions());
for (const scene of await loadScenes(options.file)) {
  if (!new RegExp(options.match).test(scene.name)) continue;
  const problems = await captureScene(browser, scene, options.output);
  console.log([scene.name, ...problems].join('\n  '));
  if (problems.length > 0) process.exitCode = 1;
}
await browser.close();
stopPreview();
