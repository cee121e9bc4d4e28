import escapeHtml from 'escape-html';

/** Markup that `createHtml` inserts without escaping. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | undefined;

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  return escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every interpolated string. */
export function createHtml(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
