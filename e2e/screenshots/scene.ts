import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import type { ApiPool } from '../support/apiPool';
import type { Phone } from '../support/Phone';

export interface SceneContext {
  page: Page;
  phone: Phone;
  apis: ApiPool;
}

/** One state of one screen. Each is captured, and checked for accessibility. */
export interface Scene {
  name: string;
  /** Uses a desktop window, for the back office and the workbench. */
  isDesktop?: boolean;
  /** Shows a web page or an e-mail, whose text size is the browser's, instead of the app. */
  isWebPage?: boolean;
  /** Leads to the state, and waits until it is visible. */
  prepare(context: SceneContext): Promise<unknown>;
}

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');

/** Loads the `scenes` export of each `scenes/*.scenes.ts` whose name contains `fileFilter`. */
export async function loadScenes(fileFilter = ''): Promise<Scene[]> {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENE_DIRECTORY)
      .filter((fileName) => fileName.endsWith('.scenes.ts') && fileName.includes(fileFilter))
      .map((fileName) => import(pathToFileURL(path.join(SCENE_DIRECTORY, fileName)).href)),
  );
  return modules.flatMap((module) => module.scenes);
}

/** Waits for images and for the animations that end. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(300);
  await page.getByText('Unfolding the map').first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(500);
  await page.waitForFunction(() => {
    // A lazy image that is off screen would never complete.
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
}
