import type { DistanceMatrix } from '../routing';

/** The exact search takes O(2^n * n^2) time. */
const MAX_EXACT_STOP_COUNT = 11;

/** Smaller differences are rounding errors, and must not reorder the stops. */
const MIN_IMPROVEMENT = 0.5;

export function getOrderLength(order: readonly number[], distances: DistanceMatrix): number {
  let length = 0;
  for (let index = 1; index < order.length; index++) {
    length += distances[order[index - 1]!]![order[index]!]!;
  }
  return length;
}

/** The Held-Karp algorithm, memoised on the current stop and a bit mask of the visited stops. */
function findExactOrder(distances: DistanceMatrix): number[] {
  const stopCount = distances.length;
  const completions = new Map<number, { length: number; stops: number[] }>();

  function findCompletion(stop: number, visitedMask: number): { length: number; stops: number[] } {
    const key = visitedMask * stopCount + stop;
    const knownCompletion = completions.get(key);
    if (knownCompletion) return knownCompletion;

    let best: { length: number; stops: number[] } | undefined;
    for (let next = 0; next < stopCount; next++) {
      if (visitedMask & (1 << next)) continue;
      const rest = findCompletion(next, visitedMask | (1 << next));
      const length = distances[stop]![next]! + rest.length;
      if (!best || length < best.length) best = { length, stops: [stop, ...rest.stops] };
    }
    const completion = best ?? { length: 0, stops: [stop] };
    completions.set(key, completion);
    return completion;
  }
  return findCompletion(0, 1).stops;
}

function findNearestNeighborOrder(distances: DistanceMatrix): number[] {
  const order = [0];
  const unvisitedStops = [...distances.keys()].slice(1);
  while (unvisitedStops.length > 0) {
    const row = distances[order[order.length - 1]!]!;
    unvisitedStops.sort((a, b) => row[b]! - row[a]!);
    order.push(unvisitedStops.pop()!);
  }
  return order;
}

/** Yields the 2-opt neighbours (one range reversed) and the relocations of one stop. */
function* generateNeighborOrders(order: readonly number[]): Generator<number[]> {
  for (let start = 1; start < order.length - 1; start++) {
    for (let end = start + 2; end <= order.length; end++) {
      const head = order.slice(0, start);
      const range = order.slice(start, end);
      const tail = order.slice(end);
      yield head.concat(range.slice(1), range[0]!, tail);
      yield head.concat(range[range.length - 1]!, range.slice(0, -1), tail);
      yield head.concat(range.reverse(), tail);
    }
  }
}

function selectShortestOrder(
  initialOrder: number[],
  candidates: Iterable<number[]>,
  distances: DistanceMatrix,
): number[] {
  let best = { order: initialOrder, length: getOrderLength(initialOrder, distances) };
  for (const order of candidates) {
    const length = getOrderLength(order, distances);
    if (length < best.length - MIN_IMPROVEMENT) best = { order, length };
  }
  return best.order;
}

function findLocalOptimum(order: number[], distances: DistanceMatrix): number[] {
  const nextOrder = selectShortestOrder(order, generateNeighborOrders(order), distances);
  return nextOrder === order ? order : findLocalOptimum(nextOrder, distances);
}

/**
 * Returns the stop indices in the order of the shortest walk that starts at stop 0. The result is
 * exact up to `MAX_EXACT_STOP_COUNT` stops, and a local optimum above that. It is the given order
 * unless another is shorter.
 */
export function optimizeVisitOrder(distances: DistanceMatrix): number[] {
  const givenOrder = [...distances.keys()];
  if (givenOrder.length < 3) return givenOrder;
  const candidate =
    givenOrder.length <= MAX_EXACT_STOP_COUNT
      ? findExactOrder(distances)
      : findLocalOptimum(findNearestNeighborOrder(distances), distances);
  return selectShortestOrder(givenOrder, [candidate], distances);
}
