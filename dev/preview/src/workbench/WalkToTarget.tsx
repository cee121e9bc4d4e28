import { useRef, useState, type ReactElement } from 'react';
import {
  findRoute,
  getBearingDegrees,
  getDistanceMeters,
  getLineLengthMeters,
  type Coordinates,
} from '@rambla/core';
import { simulator } from '../browser/previewWindow';
import { findCurrentTarget } from './WalkToTarget.target';

const WALK_STEP_COUNT = 50;
const WALK_DURATION_MS = 5000;

/** Returns points along `line`, at most `spacingMeters` apart, ending with its last point. */
function interpolateLine(line: readonly Coordinates[], spacingMeters: number): Coordinates[] {
  return line.slice(1).flatMap((end, index) => {
    const start = line[index] ?? end;
    const pointCount = Math.ceil(getDistanceMeters(start, end) / spacingMeters);
    return Array.from({ length: pointCount || 0 }, (_, pointIndex) => {
      const ratio = (pointIndex + 1) / pointCount;
      return {
        lat: start.lat + (end.lat - start.lat) * ratio,
        lng: start.lng + (end.lng - start.lng) * ratio,
      };
    });
  });
}

/** Moves the simulated phone, and turns its compass in the direction of travel. */
function movePhone(position: Coordinates): void {
  simulator.setState((state) => ({
    position,
    headingDegrees:
      state.position && state.headingDegrees !== null
        ? Math.round(getBearingDegrees(state.position, position)) % 360
        : state.headingDegrees,
  }));
}

/** Walks the simulated phone along the streets to the clue, stop or venue that is on screen. */
export function WalkToTarget({ appWindow }: Readonly<{ appWindow: Window | null }>): ReactElement {
  const [status, setStatus] = useState<'idle' | 'walking' | 'noTarget'>('idle');
  const currentWalk = useRef<object | null>(null);

  async function startWalk(): Promise<void> {
    if (!appWindow?.appContext) return;
    const { services, stores } = appWindow.appContext;
    const target = findCurrentTarget(new URL(appWindow.location.href), stores);
    setStatus(target ? 'walking' : 'noTarget');
    if (!target) return;

    const walk = (currentWalk.current = {});
    await stores.walkingGraph.getState().loadGraph();
    const { graph } = stores.walkingGraph.getState();
    const origin = simulator.getState().position ?? services.city.center;
    const line = (graph && findRoute(graph, origin, target)?.points) ?? [origin, target];
    const points = interpolateLine(line, getLineLengthMeters(line) / WALK_STEP_COUNT);
    for (const point of points) {
      if (currentWalk.current !== walk) return;
      movePhone(point);
      await new Promise((resolve) => setTimeout(resolve, WALK_DURATION_MS / points.length));
    }
    stopWalk();
  }

  function stopWalk(): void {
    currentWalk.current = null;
    setStatus('idle');
  }

  return (
    <>
      <button type="button" onClick={status === 'walking' ? stopWalk : startWalk}>
        {status === 'walking' ? 'Stop walking' : 'Walk to the current target'}
      </button>
      {status === 'noTarget' && <p role="status">Open a hunt, a trail or a venue first.</p>}
    </>
  );
}
