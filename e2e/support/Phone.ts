import type { Page } from '@playwright/test';
import type { Content } from '@rambla/core';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import type {
  PhoneSettings,
  Simulator,
  SimulatorState,
} from '@rambla/preview/src/simulator/simulator';
import type { AppContextValue } from '@/hooks/useAppContext';
import type { DevApi, StartApi } from './apiPool';

type SimulatorWindow = Window & { simulator: Simulator };

export type AppWindow = Window & { appContext: AppContextValue };

export interface LaunchOptions {
  /** The screen's deep link, without its scheme: `venues/venue-a`. */
  path?: string;
  /** The API to use. By default the phone starts an in-memory one. */
  api?: Pick<DevApi, 'url'>;
  /** The content of that in-memory API. By default, the sample city. */
  content?: Partial<Content>;
  settings?: Partial<PhoneSettings>;
}

/** The app's preview in one browser context, with the controls of its simulated phone. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly startApi: StartApi,
  ) {}

  /** Installs and launches the app. Call it once per phone. */
  async launch({ path = '', api, content, settings }: LaunchOptions = {}): Promise<void> {
    const { url } = api ?? (await this.startApi({ content }));
    // A development server would otherwise reload the page when a file changes.
    await this.page.routeWebSocket(/./, () => undefined);
    await this.page.addInitScript(
      ([apiBaseUrl, phoneSettings]) => {
        localStorage.apiBaseUrl = apiBaseUrl;
        sessionStorage.phoneSettings ??= phoneSettings;
      },
      [url, JSON.stringify({ clockInstant: MONDAY_MORNING, ...settings })],
    );
    await this.restart(path);
  }

  /** Launches the app again at `path`, with its storage and the phone's settings kept. */
  async restart(path = ''): Promise<void> {
    await this.page.goto(`${process.env.PREVIEW_URL}/${path}`, { timeout: 150_000 });
    // In a desktop window the app runs in the workbench's frame.
    await this.page.waitForFunction(() => 'appContext' in (window.frames[0] ?? window));
  }

  async update(changes: Partial<SimulatorState>): Promise<void> {
    await this.page.evaluate(
      (state) => (window as unknown as SimulatorWindow).simulator.setState(state),
      changes,
    );
  }

  getState(): Promise<SimulatorState> {
    return this.page.evaluate(() => (window as unknown as SimulatorWindow).simulator.getState());
  }

  async openTab(name: 'Explore' | 'Map' | 'Offers' | 'Trails' | 'Me'): Promise<void> {
    await this.page.getByTestId('tab-bar').getByRole('tab', { name }).click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }
}
