/** A cell's text can't be read as a value. Editors see `message`. */
export class CellError extends Error {
  override name = 'CellError';
}
