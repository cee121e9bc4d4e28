import type { Position } from 'geojson';
import { groupBy } from '../groupBy';

export function isClosedLine(line: readonly Position[]): boolean {
  return line.length >= 4 && String(line[0]) === String(line.at(-1));
}

/**
 * Joins lines that share an end point. Each result keeps the direction of its first input line;
 * other lines are reversed where necessary.
 */
export function joinLines(lines: readonly Position[][]): Position[][] {
  const continuationsByPosition = groupBy(
    lines.flatMap((line) => [
      { line, positions: line },
      { line, positions: line.toReversed() },
    ]),
    ({ positions }) => String(positions[0]),
  );
  const remainingLines = new Set(lines);

  function extendEnd(chain: Position[]): Position[] {
    while (!isClosedLine(chain)) {
      const continuation = continuationsByPosition
        .get(String(chain.at(-1)))
        ?.find(({ line }) => remainingLines.has(line));
      if (!continuation) break;
      remainingLines.delete(continuation.line);
      chain.push(...continuation.positions.slice(1));
    }
    return chain;
  }

  const chains: Position[][] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    chains.push(extendEnd(extendEnd([...line]).reverse()).reverse());
  }
  return chains;
}
