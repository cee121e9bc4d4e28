import { describe, expect, it } from 'vitest';
import { createRouteSteps } from '../createRouteSteps';
import type { WayKind } from '../walkingGraph.types';
import { toPoint, type MetricPoint } from './graphFixtures';

function createSection(
  name: string,
  start: MetricPoint,
  end: MetricPoint,
  kind: WayKind = 'street',
) {
  return { name, kind, points: [toPoint(start), toPoint(end)] };
}

const eastboundSection = createSection('Colonia', [0, 0], [100, 0]);

describe('createRouteSteps', () => {
  it('departs with the bearing of the first street', () => {
    const [step] = createRouteSteps([eastboundSection], 0, 100);
    expect(step).toMatchObject({ maneuver: 'depart', name: 'Colonia', bearingDegrees: 90 });
  });

  it.each<[string, MetricPoint]>([
    ['straight', [200, 10]],
    ['slightLeft', [200, 60]],
    ['left', [100, 100]],
    ['sharpLeft', [0, 40]],
    ['slightRight', [200, -60]],
    ['right', [100, -100]],
    ['sharpRight', [0, -40]],
  ])('detects the maneuver %s', (expectedManeuver, end) => {
    const steps = createRouteSteps(
      [eastboundSection, createSection('Andes', [100, 0], end)],
      0,
      200,
    );
    expect(steps[1]!.maneuver).toBe(expectedManeuver);
  });

  it('merges consecutive blocks of one street', () => {
    const sections = [eastboundSection, createSection('Colonia', [100, 0], [200, 0])];
    expect(createRouteSteps(sections, 0, 200)).toHaveLength(1);
  });

  it('announces a turn between two unnamed paths', () => {
    const sections = [createSection('', [0, 0], [50, 0]), createSection('', [50, 0], [50, 50])];
    expect(createRouteSteps(sections, 0, 100).map((step) => step.maneuver)).toEqual([
      'depart',
      'left',
    ]);
  });

  it('gives no instruction for a short crossing within one street', () => {
    const sections = [
      eastboundSection,
      createSection('Andes', [100, 0], [100, 8]),
      createSection('Colonia', [100, 8], [200, 8]),
    ];
    expect(createRouteSteps(sections, 0, 208)).toHaveLength(1);
  });

  it('announces a flight of steps however short', () => {
    const sections = [eastboundSection, createSection('', [100, 0], [104, 0], 'steps')];
    expect(createRouteSteps(sections, 0, 104)[1]!.kind).toBe('steps');
  });

  it('adds the off-graph legs to the first and last steps', () => {
    const sections = [eastboundSection, createSection('Andes', [100, 0], [100, 50])];
    const steps = createRouteSteps(sections, 20, 180);
    expect(steps.map((step) => Math.round(step.distanceMeters))).toEqual([120, 60]);
  });
});
