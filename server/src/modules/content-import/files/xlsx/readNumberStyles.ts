import { parsePart } from './parsePart';

/** How a cell style shows a number. */
export interface NumberStyle {
  isDate: boolean;
  /** The digits that a format such as "00000" pads to, or 0. */
  paddedLength: number;
}

/** The ranges of ids that ECMA-376 reserves for date and time formats. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

/** Quoted, escaped and padding text, and colours, conditions and locales in brackets. */
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi;
/** Days, months, years and times, or an East Asian weekday or era year. */
const DATE_TOKEN = /\b(?:[dmyhs]+|a{3,}|e+(?![+-]))\b/i;

function describeFormat(formatId: number, formatCode: string | undefined): NumberStyle {
  const isDate =
    formatCode === undefined
      ? DATE_FORMAT_ID_RANGES.some(([first, last]) => formatId >= first && formatId <= last)
      : DATE_TOKEN.test(formatCode.replace(FORMAT_LITERAL, ' '));
  return { isDate, paddedLength: formatCode?.match(/^00+$/)?.[0].length ?? 0 };
}

/** Returns the workbook's cell styles, which cells refer to by index. */
export function readNumberStyles(stylesPart: Uint8Array | undefined): NumberStyle[] {
  const formatCodesById = new Map<number, string | undefined>();
  const styles: NumberStyle[] = [];
  let isInCellStyles = false;
  parsePart(stylesPart, {
    onOpen(name, { numFmtId = '0', formatCode }) {
      const formatId = Number(numFmtId);
      if (name === 'numFmt') formatCodesById.set(formatId, formatCode);
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles) {
        styles.push(describeFormat(formatId, formatCodesById.get(formatId)));
      }
    },
    onClose(name) {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  });
  return styles;
}
