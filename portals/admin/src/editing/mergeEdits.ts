/** The form values that both editors started from, and each editor's result. */
export interface Versions<Values> {
  base: Values;
  mine: Values;
  theirs: Values;
}

/** A part of a form that is merged as a whole, such as one field or one stop. */
export interface MergeUnit<Values> {
  key: string;
  label: string;
  read(values: Values): unknown;
  describe(values: Values): string;
  /** Returns `target` with this unit taken from `source`. */
  copy(source: Values, target: Values): Values;
}

export interface IncomingChange<Values> {
  unit: MergeUnit<Values>;
  /** Whether both editors changed the unit, to different values. */
  isConflict: boolean;
}

export function isSameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Returns the other editor's changes that `versions.mine` does not already contain. */
export function findIncomingChanges<Values>(
  units: readonly MergeUnit<Values>[],
  { base, mine, theirs }: Versions<Values>,
): IncomingChange<Values>[] {
  return units.flatMap((unit) => {
    const isUnitDifferent = (a: Values, b: Values): boolean =>
      !isSameValue(unit.read(a), unit.read(b));
    const isIncoming = isUnitDifferent(base, theirs) && isUnitDifferent(mine, theirs);
    return isIncoming ? [{ unit, isConflict: isUnitDifferent(base, mine) }] : [];
  });
}

/** In a conflict, `mine` wins unless the unit's key is in `acceptedKeys`. */
export function mergeEdits<Values>(
  changes: readonly IncomingChange<Values>[],
  { mine, theirs }: Versions<Values>,
  acceptedKeys: readonly string[],
): Values {
  return changes
    .filter(({ unit, isConflict }) => !isConflict || acceptedKeys.includes(unit.key))
    .reduce((merged, { unit }) => unit.copy(theirs, merged), mine);
}
