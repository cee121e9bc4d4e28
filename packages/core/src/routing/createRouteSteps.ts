import { getBearingDegrees, type Coordinates } from '../geo';
import { getTurnDegrees } from '../location';
import { getLineLengthMeters, getPointAlongLine } from './polyline';
import type { Maneuver, RouteStep } from './route.types';
import type { WaySection } from './walkingGraph.types';

/** A shorter section, such as the crossing of a dual carriageway, gets no instruction. */
const MIN_STEP_LENGTH_METERS = 15;
/** Bearings are measured over this distance, so that a kink at a junction is not a turn. */
const BEARING_DISTANCE_METERS = 15;

const MIN_SLIGHT_TURN_DEGREES = 20;
const MIN_TURN_DEGREES = 50;
const MIN_SHARP_TURN_DEGREES = 135;

function getInitialBearing(line: readonly Coordinates[]): number {
  return getBearingDegrees(line[0]!, getPointAlongLine(line, BEARING_DISTANCE_METERS));
}

/** Returns the change of direction from `previous` to `next` in [-180, 180); right is positive. */
function getJunctionTurnDegrees(previous: WaySection, next: WaySection): number {
  const backwardBearing = getInitialBearing([...previous.points].reverse());
  return getTurnDegrees(backwardBearing + 180, getInitialBearing(next.points));
}

function getManeuver(turnDegrees: number): Maneuver {
  const isLeft = turnDegrees < 0;
  const magnitude = Math.abs(turnDegrees);
  if (magnitude < MIN_SLIGHT_TURN_DEGREES) return 'straight';
  if (magnitude < MIN_TURN_DEGREES) return isLeft ? 'slightLeft' : 'slightRight';
  if (magnitude < MIN_SHARP_TURN_DEGREES) return isLeft ? 'left' : 'right';
  return isLeft ? 'sharpLeft' : 'sharpRight';
}

function isContinuation(previous: WaySection, next: WaySection): boolean {
  return (
    previous.name === next.name &&
    (previous.kind === 'steps') === (next.kind === 'steps') &&
    Math.abs(getJunctionTurnDegrees(previous, next)) < MIN_TURN_DEGREES
  );
}

interface PositionedSection extends WaySection {
  startDistanceMeters: number;
  lengthMeters: number;
}

function mergeContinuations(sections: readonly PositionedSection[]): PositionedSection[] {
  const mergedSections: PositionedSection[] = [];
  sections.forEach((section, index) => {
    if (index > 0 && isContinuation(sections[index - 1]!, section)) {
      const mergedSection = mergedSections[mergedSections.length - 1]!;
      mergedSection.points.push(...section.points.slice(1));
      mergedSection.lengthMeters += section.lengthMeters;
    } else {
      mergedSections.push({ ...section, points: [...section.points] });
    }
  });
  return mergedSections;
}

function needsInstruction({ kind, lengthMeters }: PositionedSection): boolean {
  return kind === 'steps' || lengthMeters >= MIN_STEP_LENGTH_METERS;
}

/**
 * Converts consecutive `sections` to instructions. The first section begins `startOffsetMeters`
 * into a route of `routeLengthMeters`; the steps' distances add up to that length.
 */
export function createRouteSteps(
  sections: readonly WaySection[],
  startOffsetMeters: number,
  routeLengthMeters: number,
): RouteStep[] {
  let distanceMeters = startOffsetMeters;
  const positionedSections = sections.map(({ name, kind, points }) => {
    const startDistanceMeters = distanceMeters;
    const lengthMeters = getLineLengthMeters(points);
    distanceMeters += lengthMeters;
    return { name, kind, points, startDistanceMeters, lengthMeters };
  });

  // The second merge joins the two sides of a section that the filter removed.
  const stepSections = mergeContinuations(
    mergeContinuations(positionedSections).filter(needsInstruction),
  );

  return stepSections.map((section, index) => {
    const previousSection = stepSections[index - 1];
    const startDistanceMeters = previousSection ? section.startDistanceMeters : 0;
    const endDistanceMeters = stepSections[index + 1]?.startDistanceMeters ?? routeLengthMeters;
    return {
      maneuver: previousSection
        ? getManeuver(getJunctionTurnDegrees(previousSection, section))
        : 'depart',
      name: section.name,
      kind: section.kind,
      bearingDegrees: getInitialBearing(section.points),
      startDistanceMeters,
      distanceMeters: endDistanceMeters - startDistanceMeters,
    };
  });
}
