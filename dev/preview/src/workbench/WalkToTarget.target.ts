import { getStepTarget, summarizeHunt, summarizeTrail, type Coordinates } from '@rambla/core';
import type { AppStores } from '@/stores/createAppStores';

/** Returns where the screen at `url` leads the user, if it leads anywhere. */
export function findCurrentTarget(url: URL, stores: AppStores): Coordinates | undefined {
  const [, section, id] = url.pathname.split('/').map(decodeURIComponent);
  const { hunts, trails, venues } = stores.content.getState();
  const { huntProgress, trailProgress } = stores.account.getState().progress;

  if (section === 'hunts') {
    const hunt = hunts.find((candidate) => candidate.id === id);
    const progress = huntProgress.find(({ huntId }) => huntId === id);
    const step = hunt && summarizeHunt(hunt, progress).currentStep;
    return step && getStepTarget(step);
  }
  if (section === 'trails') {
    const trail = trails.find((candidate) => candidate.id === id);
    const progress = trailProgress.find(({ trailId }) => trailId === id);
    return trail && summarizeTrail(trail, progress).nextStop;
  }
  const { venueId = id ?? '', trailId, stopId } = Object.fromEntries(url.searchParams);
  const stops = trails.find((trail) => trail.id === trailId)?.stops;
  return stops?.find((stop) => stop.id === stopId) ?? venues.find(({ id }) => id === venueId);
}
