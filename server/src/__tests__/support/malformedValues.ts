import fc from 'fast-check';

const AWKWARD_VALUES: unknown[] = [
  ...['', ' ', '\u0000', 'a\u0000b', '\ud800', '%', "'; --", 'x'.repeat(5000), '__proto__'],
  ...['0000-00-00T00:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '1e999', '-1'],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[undefined, null, true, [], [null], {}, { toString: null }, { 'a\u0000': '\u0000' }],
];

export const malformedValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }) },
);

/** Returns the keys that lead to each value inside `value`, at any depth. */
export function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, member]) => [
    [key],
    ...listFieldPaths(member).map((fieldPath) => [key, ...fieldPath]),
  ]);
}

/** Returns a copy of `value` that has `replacement` at `fieldPath`. */
export function replaceField<Value>(
  value: Value,
  fieldPath: string[],
  replacement: unknown,
): Value {
  const [key, ...remainingPath] = fieldPath;
  if (key === undefined) return replacement as Value;
  const member = replaceField(Reflect.get(Object(value), key), remainingPath, replacement);
  return Object.assign(Array.isArray(value) ? [...value] : { ...Object(value) }, {
    [key]: member,
  }) as Value;
}

/** Returns variants of `file` in which a range of bytes, or the end, is replaced. */
export function corruptFile(file: Buffer): fc.Arbitrary<Buffer> {
  return fc
    .tuple(fc.nat(file.length), fc.constantFrom(0, 1, 8, file.length), malformedValue)
    .map(([start, length, value]) =>
      Buffer.concat([
        file.subarray(0, start),
        Buffer.from(toText(value)),
        file.subarray(start + length),
      ]),
    );
}

export function toText(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

export function createNestedJson(depth: number): string {
  return '['.repeat(depth) + ']'.repeat(depth);
}
