/** Returns a `tel:` URL for the first number in `phone`, or undefined if it has none. */
export function createPhoneUrl(phone: string): string | undefined {
  // In "+44 (0)20 …", the bracketed trunk prefix isn't dialled after the country code.
  const firstNumber = /\+?\d[\d\s().-]*/.exec(phone.replace(/^(\+\d+)\s*\(0\)/, '$1'))?.[0];
  return firstNumber && `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}
