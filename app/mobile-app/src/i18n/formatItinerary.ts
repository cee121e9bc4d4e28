import {
  formatDistance,
  formatStreetAddress,
  formatWalkingTime,
  type ItineraryPlan,
  type MultiStopRoute,
  type PlannedStop,
} from '@rambla/core';
import { formatLongDate, itineraryStrings } from './itinerary.strings';
import { preventBreaksInDetails } from './lineBreaks';
import { formatThreeWordAddress } from './venue.strings';

/** Describes the walk to `stop`. It is empty until the walking graph has loaded. */
export function formatIncomingLeg({ stopNumber, incomingLeg }: PlannedStop): string {
  if (stopNumber === 1) return itineraryStrings.start;
  if (incomingLeg === undefined) return '';
  if (incomingLeg === null) return itineraryStrings.noRoute;
  const { distanceMeters } = incomingLeg;
  if (distanceMeters < 1) return itineraryStrings.sameSpot;
  const time = formatWalkingTime(distanceMeters);
  return itineraryStrings.getLeg(time, stopNumber - 1, formatDistance(distanceMeters));
}

function formatTotalWalk({ legs, distanceMeters }: MultiStopRoute): string {
  if (legs.every((leg) => leg === null)) return itineraryStrings.noRoute;
  const walk = itineraryStrings.getWalk(
    formatWalkingTime(distanceMeters),
    formatDistance(distanceMeters),
  );
  return legs.includes(null) ? itineraryStrings.getLowerBound(walk) : walk;
}

/** Appends the length of `walk` to `countLabel`, once the walking graph has loaded. */
export function formatStopsSummary(countLabel: string, walk: MultiStopRoute | undefined): string {
  return preventBreaksInDetails(walk ? `${countLabel} · ${formatTotalWalk(walk)}` : countLabel);
}

function joinLines(lines: readonly (string | null | undefined)[], separator = '\n'): string {
  return lines.filter(Boolean).join(separator);
}

export function formatShareText(name: string, date: string | null, plan: ItineraryPlan): string {
  const heading = joinLines([
    name.trim() || itineraryStrings.map.untitled,
    date && formatLongDate(date),
    plan.walk && formatTotalWalk(plan.walk),
  ]);
  const stopTexts = plan.stops.map(({ venue, stopNumber }) =>
    joinLines([
      `${stopNumber}. ${venue.name}`,
      formatStreetAddress(venue),
      venue.threeWordAddress && formatThreeWordAddress(venue.threeWordAddress),
    ]),
  );
  return joinLines([heading, ...stopTexts], '\n\n');
}
