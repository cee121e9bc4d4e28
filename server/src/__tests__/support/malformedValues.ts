import fc from 'fast-check';

const AWKWARD_VALUES = [
  ...['', ' ', '\u0000', 'a\u0000b', '\ud800', '%', "'; --", 'x'.repeat(5000), '__proto__'],
  ...['0000-00-00T00:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '1e999', '-1'],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[null, true, [], [null], {}, { toString: null }, { 'a\u0000': '\u0000' }],
];

export const malformedValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom<unknown>(...AWKWARD_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }) },
);

/** Returns variants of `value` in which one value, at any depth, is replaced or missing. */
export function corruptValue(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) {
    return fc.option(malformedValue, { nil: undefined, freq: 10 });
  }
  const variants = Object.entries(value).map(([key, member]) => ({
    weight: 4,
    arbitrary: corruptValue(member).map((corruptMember) =>
      Object.assign(structuredClone(value), { [key]: corruptMember }),
    ),
  }));
  return fc.oneof({ weight: 1, arbitrary: malformedValue }, ...variants);
}

export function createNestedJson(depth: number): string {
  return '['.repeat(depth) + ']'.repeat(depth);
}
