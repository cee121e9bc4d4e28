import type { Page } from '@playwright/test';

export const VENUE_HEADINGS =
  'Name;Category;Street;Building number;District;Latitude;Longitude;Hours';

export function createVenueLine(name: string, buildingNumber: number): string {
  return `${name};Shop;Sarandí;${buildingNumber};Ciudad Vieja;-34,9068;-56,2012;Mon–Fri 9am–5pm`;
}

/** Chooses a CSV file on the Import page. */
export async function chooseCsv(page: Page, lines: string[], name = 'venues.csv'): Promise<void> {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  await page.getByTestId('import-file-input').setInputFiles(file);
}
