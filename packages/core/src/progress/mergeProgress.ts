import type { Attempt, HuntProgress, Progress, TrailProgress } from './progress.schema';

function sortInstants(instants: (string | undefined)[]): string[] {
  const definedInstants = instants.filter((instant) => instant !== undefined);
  return definedInstants.sort((a, b) => Date.parse(a) - Date.parse(b));
}

function getEarliestInstant(...instants: (string | undefined)[]): string | undefined {
  return sortInstants(instants)[0];
}

function getLatestInstant(...instants: (string | undefined)[]): string | undefined {
  return sortInstants(instants).pop();
}

/** Selects one of two equally valid values, regardless of the order of the arguments. */
function selectEither<Value extends string>(a?: Value, b?: Value): Value | undefined {
  return [a, b].sort()[0];
}

function uniteIds(a: readonly string[], b: readonly string[]): string[] {
  return [...new Set([...a, ...b])].sort();
}

/** Merges by `key`; `merge` receives two records with the same key. */
function mergeByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  merge: (a: Item, b: Item) => Item,
): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const existingItem = itemsByKey.get(getKey(item));
    itemsByKey.set(getKey(item), existingItem ? merge(existingItem, item) : item);
  }
  return [...itemsByKey.values()].sort((a, b) => (getKey(a) < getKey(b) ? -1 : 1));
}

/** The higher attempt wins. Within one attempt, `mergedFields` replaces those of `a`. */
function mergeAttempts<Item extends Attempt>(a: Item, b: Item, mergedFields: Partial<Item>): Item {
  if (a.attemptNumber !== b.attemptNumber) {
    const [older, newer] = a.attemptNumber < b.attemptNumber ? [a, b] : [b, a];
    const previouslyCompletedAt = getEarliestInstant(
      older.previouslyCompletedAt,
      older.completedAt,
      newer.previouslyCompletedAt,
    );
    return { ...newer, previouslyCompletedAt };
  }
  return {
    ...a,
    ...mergedFields,
    title: selectEither(a.title, b.title),
    startedAt: getEarliestInstant(a.startedAt, b.startedAt),
    lastProgressAt: getLatestInstant(a.lastProgressAt, b.lastProgressAt),
    completedAt: getEarliestInstant(a.completedAt, b.completedAt),
    previouslyCompletedAt: getEarliestInstant(a.previouslyCompletedAt, b.previouslyCompletedAt),
  };
}

function mergeTrailProgress(a: TrailProgress, b: TrailProgress): TrailProgress {
  const stopToggles = mergeByKey(
    [...(a.stopToggles ?? []), ...(b.stopToggles ?? [])],
    (toggle) => toggle.stopId,
    (first, second) => (first.count >= second.count ? first : second),
  );
  return mergeAttempts(a, b, {
    theme: selectEither(a.theme, b.theme),
    visitedStopIds: uniteIds(a.visitedStopIds, b.visitedStopIds),
    stopToggles: stopToggles.length > 0 ? stopToggles : undefined,
  });
}

function mergeHuntProgress(a: HuntProgress, b: HuntProgress): HuntProgress {
  return mergeAttempts(a, b, {
    solvedStepIds: uniteIds(a.solvedStepIds, b.solvedStepIds),
    hintedStepIds: uniteIds(a.hintedStepIds, b.hintedStepIds),
  });
}

/** Commutative, associative and idempotent, so devices converge in any order of requests. */
export function mergeProgress(a: Progress, b: Progress): Progress {
  return {
    trailProgress: mergeByKey(
      [...a.trailProgress, ...b.trailProgress],
      (progress) => progress.trailId,
      mergeTrailProgress,
    ),
    huntProgress: mergeByKey(
      [...a.huntProgress, ...b.huntProgress],
      (progress) => progress.huntId,
      mergeHuntProgress,
    ),
  };
}
