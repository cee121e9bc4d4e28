import { normalizeSearchText } from '@rambla/core';

export function cleanText(text: string | undefined): string | undefined {
  return text?.normalize().replace(/\s+/g, ' ').trim() || undefined;
}

/** Returns the first entry of a tag value that lists several, such as `12;14`. */
export function getFirstValue(value: string | undefined): string | undefined {
  return cleanText(value?.split(/[;,]/)[0]);
}

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export function getNameKey(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

/** Returns whether `shortName` is `fullName` with words cut at a full stop, as in `Königstr.`. */
export function isAbbreviation(shortName: string, fullName: string): boolean {
  const shortWords = shortName.split(' ');
  const fullWords = fullName.split(' ').map(getNameKey);
  return (
    shortWords.length === fullWords.length &&
    shortWords.every((word, index) =>
      word.endsWith('.')
        ? fullWords[index]!.startsWith(getNameKey(word))
        : fullWords[index] === getNameKey(word),
    )
  );
}
