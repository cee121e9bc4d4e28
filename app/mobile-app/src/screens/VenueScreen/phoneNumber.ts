/** The limit of E.164, which includes the country code. */
const MAX_DIGIT_COUNT = 15;

/** A soft hyphen (U+00AD) is an invisible separator that pasted numbers can contain. */
const PHONE_NUMBER_PATTERN = /\+?\(?\d[\d\s().\u00ad-]*\d/;

/** In "+44 (0)20 …", the bracketed trunk prefix isn't dialled after the country code. */
function getDialledCharacters(phoneNumber: string): string {
  return phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
}

/** Returns the first number in `text` as it is written, or `undefined` if it has none. */
export function findFirstPhoneNumber(text: string): string | undefined {
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(text)?.[0];
  if (!phoneNumber) return undefined;
  const digitCount = getDialledCharacters(phoneNumber).replace('+', '').length;
  if (digitCount <= MAX_DIGIT_COUNT) return phoneNumber;
  // Too long for one number, so it is two with only a space between them.
  const groups = phoneNumber.split(/\s+/);
  return groups.slice(0, Math.ceil(groups.length / 2)).join(' ');
}

export function createPhoneUrl(phoneNumber: string): string {
  return `tel:${getDialledCharacters(phoneNumber)}`;
}
