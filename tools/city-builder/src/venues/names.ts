export function cleanText(text: string | undefined): string | undefined {
  return text?.normalize().replace(/\s+/g, ' ').trim() || undefined;
}

/** Returns the first entry of a tag value that lists several, such as `12;14`. */
export function getFirstValue(value: string | undefined): string | undefined {
  return cleanText(value?.split(/[;,]/)[0]);
}

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
