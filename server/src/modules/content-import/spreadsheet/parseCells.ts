import { CATEGORY_LABELS, SUBCATEGORIES } from '@rambla/core';
import { CellError } from '../CellError';

/** Keeps letters and digits, in lower case and without accents. */
export function toMatchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function parseText(text: string): string {
  return text.normalize().replace(/\s+/g, ' ');
}

/** For a postcode, building number or phone number, which a spreadsheet may take for a number. */
export function parseCode(text: string): string {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
    throw new CellError(`The spreadsheet shortened this to “${text}”. Format the column as text.`);
  }
  return parseText(text).replace(/^(\d+)[.,]0$/, '$1');
}

/** Also removes the thousands separator that a spreadsheet adds to a number: "1,291". */
export function parseAddressCode(text: string): string {
  return parseCode(text).replace(/^([1-9]\d?)[,. ](\d{3})$/, '$1$2');
}

const COORDINATE = /^([+-]?)(\d+(?:\.\d*)?(?:e[+-]?\d+)?|\.\d+)°?([nsew]?)$/i;

/** A coordinate is at most 180, so its only separator is the decimal one. */
export function parseCoordinate(text: string): number {
  const normalizedText = text.replace(/\s/g, '').replace(/[−–]/, '-').replace(',', '.');
  const [, sign, digits, hemisphere = ''] = COORDINATE.exec(normalizedText) ?? [];
  if (digits === undefined || Number(digits) > 180) {
    throw new CellError(`“${text}” isn't a coordinate in decimal degrees, such as -12.3456.`);
  }
  return sign === '-' || /[sw]/i.test(hemisphere) ? -Number(digits) : Number(digits);
}

export function parseUrl(text: string): string {
  const isBareDomain = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(\/|$)/u.test(text);
  return isBareDomain ? `https://${text}` : text;
}

export function parseThreeWordAddress(text: string): string {
  return text.normalize().replace(/^\/+/, '').toLowerCase();
}

/** Indexes keys by themselves and by their labels, singular and plural. */
function indexChoices(labels: [key: string, label: string][]): Map<string, string> {
  return new Map(
    labels.flatMap(([key, label]) =>
      [key, `${key}s`, label, `${label}s`].map((name) => [toMatchKey(name), key]),
    ),
  );
}

const CATEGORIES_BY_NAME = indexChoices(Object.entries(CATEGORY_LABELS));
const SUBCATEGORIES_BY_NAME = indexChoices(
  Object.entries(SUBCATEGORIES).map(([key, { label }]) => [key, label]),
);

export function parseCategory(text: string): string {
  const category = CATEGORIES_BY_NAME.get(toMatchKey(text.replace('&', 'and')));
  if (category) return category;
  const choices = Object.values(CATEGORY_LABELS).join(', ');
  throw new CellError(`“${text}” isn't a category. Use one of: ${choices}.`);
}

export function parseSubcategory(text: string): string {
  const subcategory = SUBCATEGORIES_BY_NAME.get(toMatchKey(text.replace('&', 'and')));
  if (subcategory) return subcategory;
  throw new CellError(
    `“${text}” isn't a subcategory. Use one that the Import page lists, or leave the cell empty.`,
  );
}
