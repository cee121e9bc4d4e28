import { getCompassPoint, type Maneuver, type RouteStep, type WayKind } from '@rambla/core';
import { compassPointNames } from './compass.strings';

const TURN_PHRASES: Record<Exclude<Maneuver, 'depart'>, string> = {
  straight: 'Continue',
  slightLeft: 'Bear left',
  left: 'Turn left',
  sharpLeft: 'Turn sharp left',
  slightRight: 'Bear right',
  right: 'Turn right',
  sharpRight: 'Turn sharp right',
};

const UNNAMED_WAYS: Record<Exclude<WayKind, 'steps'>, string> = {
  street: 'the road',
  path: 'the path',
  square: 'the square',
};

export function formatInstruction({ maneuver, name, kind, bearingDegrees }: RouteStep): string {
  const action =
    maneuver === 'depart'
      ? `Head ${compassPointNames[getCompassPoint(bearingDegrees)]}`
      : TURN_PHRASES[maneuver];
  if (kind === 'steps') return `${action} and take the steps`;
  const isTurn = maneuver !== 'depart' && maneuver !== 'straight';
  return `${action} ${isTurn ? 'onto' : 'along'} ${name || UNNAMED_WAYS[kind]}`;
}

export const directionsStrings = {
  title: 'Directions',
  getTitle: (name: string): string => `Directions to ${name}`,
  getTrailStopLabel: (trailTitle: string): string => `A stop on ${trailTitle}`,
  getArrivalTime: (time: string): string => `Arrive at ${time}`,
  getTurnDistance: (distance: string): string => `In ${distance}`,
  getFinalInstruction: (name: string): string => `Arrive at ${name}`,
  stepsHeading: 'Step by step',
  hasStairs: 'Includes steps',
  openMapsApp: 'Open in maps app',
  arrivedTitle: 'You’ve arrived',
  arrivedMessage: 'It should be right in front of you.',
  warnings: {
    closesBeforeArrival: 'It closes before you get there',
    closedOnArrival: 'It will be closed when you get there',
  },
  getWarningMessage: (time: string): string => `On foot you’d arrive at ${time}.`,
  weakSignalTitle: 'Your starting point may be off',
  getOutsideMapTitle: (cityName: string): string => `You’re outside our map of ${cityName}`,
  outsideMapMessage: 'We can’t draw a walk from here, but your maps app can take you.',
  noRouteTitle: 'We can’t find a walk to this place',
  noRouteMessage: 'No footpath on our map joins you to it. Try your maps app.',
  graphFailedTitle: 'We couldn’t load the streets',
  graphFailedMessage: 'Try again, or use your maps app.',
  missingTitle: 'This place is no longer listed',
  missingMessage: 'We can’t take you there any more.',
  goBack: 'Go back',
} as const;
