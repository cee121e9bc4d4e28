import type { LaunchOptions } from '../support/Phone';
import type { Scene } from './scene';

/** A scene that a launch alone leads to. It is ready once `expectedTestId` is visible. */
export function createLaunchScene(
  name: string,
  options: LaunchOptions,
  expectedTestId: string,
): Scene {
  return {
    name,
    async prepare({ page, phone }) {
      await phone.launch(options);
      await page.getByTestId(expectedTestId).filter({ visible: true }).first().waitFor();
    },
  };
}
