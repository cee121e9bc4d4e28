import type { Locator, Page } from '@playwright/test';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { TEST_EDITOR } from '@rambla/dev/src/testLogins';
import type { DevApi } from './apiPool';

/** The back office in one browser context, with the clock at `MONDAY_MORNING`. */
export class BackOffice {
  private serverUrl = '';

  constructor(readonly page: Page) {}

  /** Signs in and opens `path`. */
  async launch(server: Pick<DevApi, 'url'>, path: string, login = TEST_EDITOR): Promise<void> {
    this.serverUrl = server.url;
    await this.page.clock.setSystemTime(MONDAY_MORNING);
    await this.page.request.post(`${server.url}/admin/api/session`, { data: login });
    await this.open(path);
  }

  async open(path: string): Promise<void> {
    await this.page.goto(`${this.serverUrl}/admin/${path}`);
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true });
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Presses a button of the save bar, and waits until the server has accepted the edit. */
  async save(buttonName = 'Save'): Promise<void> {
    const response = this.page.waitForResponse(
      (candidate) => candidate.request().method() === 'PUT',
    );
    await this.pressButton(buttonName);
    const status = (await response).status();
    if (status !== 200) throw new Error(`Expected status 200 from the save, received ${status}`);
    await this.page.getByText('All changes saved').waitFor();
  }

  async pickVenue(label: string, venueName: string): Promise<void> {
    await this.page.getByRole('combobox', { name: label, exact: true }).fill(venueName);
    await this.page.getByRole('option', { name: venueName }).first().click();
  }

  /** `position` is in pixels from the map's top left corner. */
  async clickMap(position: { x: number; y: number }): Promise<void> {
    await this.page.getByRole('application').click({ position });
  }

  /** `name` is a stop's or a clue's, such as "stop 2". */
  async expandWaypoint(name: string): Promise<void> {
    await this.page
      .getByRole('listitem', { name })
      .getByRole('button', { expanded: false })
      .click();
  }

  async deleteRecord(): Promise<void> {
    await this.pressButton('Delete');
    await this.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await this.page.getByRole('button', { name: 'Undo' }).waitFor();
  }
}
