import { readCity } from '../../../config/readCity';
import { DEFAULT_CITY_DIRECTORY } from '../../../paths';
import { ANA, setUpContentDatabase } from '../../content/__tests__/contentFixtures';
import { listRecords } from '../../content/records.repository';
import { importFile } from '../import.service';
import type { ImportRequest } from '../import.types';

export const CITY = readCity(DEFAULT_CITY_DIRECTORY);

export const HEADER = 'Name,Category,Street,Building number,District,Postcode,Latitude,Longitude';
export const CAFE_ROW = 'Café Sol,food,Sarandí,675,Ciudad Vieja,01100,-34.9068,-56.2012';
export const SHOP_ROW = 'Ferretería Luna,shop,Colonia,,Centro,,-34.9046,-56.1884';
export const CLEAN_CSV = [HEADER, CAFE_ROW, SHOP_ROW].join('\n');

export function setUpImport() {
  const database = setUpContentDatabase();

  function importAs(fileName: string, content: string | Buffer, options?: Partial<ImportRequest>) {
    const request = { fileName, bytes: Buffer.from(content), city: CITY, author: ANA };
    return importFile(database.pool, { ...request, isDryRun: false, ...options });
  }

  return {
    database,
    importAs,
    importCsv: (...lines: string[]) => importAs('venues.csv', lines.join('\n')),
    importJson: (items: unknown) => importAs('content.json', JSON.stringify(items)),
    /** Ordered by name. */
    async listVenues() {
      const records = await listRecords(database.pool, 'venues');
      return records.map(({ data }) => data).sort((a, b) => a.name.localeCompare(b.name));
    },
  };
}
