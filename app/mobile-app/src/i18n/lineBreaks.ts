const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';
/** An address of this length fits one line of a screen 320 points wide. */
const MAX_UNBROKEN_EMAIL_LENGTH = 22;

/** Keeps a quantity such as "1 h 20 min" on one line, and a dot off the start of a line. */
export function preventBreaksInDetails(details: string): string {
  return details.replace(/(?<=\d|\d h) | (?=·)/g, NO_BREAK_SPACE);
}

/**
 * Lets a long address wrap before its "@" and any dot but the last, rather than inside a word.
 * Pass `isTextLarge` for text that grows without a limit, in which any address is long.
 */
export function allowBreaksInEmail(email: string, isTextLarge = false): string {
  if (!isTextLarge && email.length <= MAX_UNBROKEN_EMAIL_LENGTH) return email;
  return email.replace(/@|\.(?=.*\.)/g, `${ZERO_WIDTH_SPACE}$&`);
}

/** Lets `address` wrap after each dot, rather than inside a word. */
export function allowBreaksInThreeWordAddress(address: string): string {
  return address.replaceAll('.', `.${ZERO_WIDTH_SPACE}`);
}
