import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'workbench',
    isDesktop: true,
    async prepare({ phone, page }) {
      await phone.launch();
      await page.frameLocator('iframe').getByText('Streets A–Z').waitFor();
    },
  },
];
