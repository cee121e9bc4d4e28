import path from 'node:path';
import { unzipSync, type Unzipped } from 'fflate';
import { FileError } from '../../FileError';
import type { SheetRow } from '../../import.types';
import { findHeaderRow } from '../../spreadsheet/header';
import { parsePart, unescapeText, type Attributes } from './parsePart';
import { readNumberStyles } from './readNumberStyles';
import { readSheetRows, type WorkbookContext } from './readSheetRows';

interface Sheet {
  name: string;
  rows: SheetRow[];
}

const MAX_UNZIPPED_BYTES = 100 * 1024 * 1024;

function unzipParts(bytes: Uint8Array): Unzipped {
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      totalBytes += originalSize;
      if (totalBytes <= MAX_UNZIPPED_BYTES) return true;
      throw new FileError('This workbook holds too much data. Split it into smaller files.');
    },
  });
}

function listElements(part: Uint8Array | undefined, elementName: string): Attributes[] {
  const elements: Attributes[] = [];
  parsePart(part, {
    onOpen: (name, attributes) => name === elementName && elements.push(attributes),
  });
  return elements;
}

function readSharedStrings(part: Uint8Array | undefined): string[] {
  const strings: string[] = [];
  parsePart(part, {
    onClose: (name, text) => name === 'si' && strings.push(unescapeText(text).trim()),
  });
  return strings;
}

function readSheets(parts: Unzipped): Sheet[] {
  const workbookPart = parts['xl/workbook.xml'];
  if (!workbookPart) throw new Error('The archive has no xl/workbook.xml');

  const relationships = listElements(parts['xl/_rels/workbook.xml.rels'], 'Relationship');
  const getPart = (target: string): Uint8Array | undefined =>
    parts[path.posix.resolve('/xl', target).slice(1)];
  const getPartOfType = (type: string): Uint8Array | undefined =>
    getPart(relationships.find(({ Type }) => Type?.endsWith(`/${type}`))?.Target ?? `${type}.xml`);

  const date1904 = listElements(workbookPart, 'workbookPr')[0]?.date1904;
  const workbook: WorkbookContext = {
    sharedStrings: readSharedStrings(getPartOfType('sharedStrings')),
    styles: readNumberStyles(getPartOfType('styles')),
    epochMs: Date.parse(date1904 === '1' || date1904 === 'true' ? '1904-01-01' : '1899-12-30'),
  };

  return listElements(workbookPart, 'sheet').map(({ name = '', ...attributes }) => {
    const [, relationshipId] =
      Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
    const target = relationships.find(({ Id }) => Id === relationshipId)?.Target;
    const sheetPart = target && getPart(target);
    if (!sheetPart) throw new Error(`The archive has no part for sheet "${name}"`);
    return { name: unescapeText(name), rows: readSheetRows(sheetPart, workbook) };
  });
}

function openWorkbook(bytes: Uint8Array): Sheet[] {
  try {
    return readSheets(unzipParts(bytes));
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(
      "This file can't be opened as an .xlsx workbook. It may be damaged, have a password or be in another format. Save it again as .xlsx or CSV.",
    );
  }
}

/** Returns the rows of the one sheet that lists venues, with each cell as the text that it shows. */
export function readXlsx(bytes: Uint8Array): SheetRow[] {
  const venueSheets = openWorkbook(bytes).filter(({ rows }) => findHeaderRow(rows));
  if (venueSheets.length > 1) {
    const names = venueSheets.map(({ name }) => `“${name}”`).join(', ');
    throw new FileError(`Several sheets list venues: ${names}. Import one sheet at a time.`);
  }
  return venueSheets[0]?.rows ?? [];
}
