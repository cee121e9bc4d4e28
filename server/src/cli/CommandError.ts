/** A failure that the operator can correct. It is printed as one line, without a stack trace. */
export class CommandError extends Error {
  override name = 'CommandError';
}
