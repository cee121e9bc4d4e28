import { findAccessibilityViolations } from '../screenshots/accessibility';
import { loadScenes, waitUntilSettled } from '../screenshots/scene';
import { DESKTOP_VIEWPORT } from '../support/browser';
import { expect, test } from '../support/fixtures';

for (const scene of await loadScenes()) {
  test(`${scene.name} has no accessibility violation`, async ({ page, phone, apis }) => {
    if (scene.isDesktop) await page.setViewportSize(DESKTOP_VIEWPORT);
    await scene.prepare({ page, phone, apis });

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      expect(await findAccessibilityViolations(page), colorScheme).toEqual([]);
    }
  });
}
