import type { Content, TrailTheme } from '../content';
import { recordCompletion } from './attempt';
import { summarizeHunt } from './huntProgress';
import type { Progress } from './progress.schema';
import { isStopUndone, summarizeTrail } from './trailProgress';

type PlayableContent = Pick<Content, 'trails' | 'hunts'>;

export interface StampRecord {
  /** The id of the trail or hunt. */
  id: string;
  kind: TrailTheme | 'hunt';
  title: string;
  stampedAt: string;
}

/** Returns the stamps whose trail or hunt is no longer in `content`. */
export function getUnlistedStamps(content: PlayableContent, progress: Progress): StampRecord[] {
  const trailStamps = progress.trailProgress
    .filter(({ trailId }) => !content.trails.some(({ id }) => id === trailId))
    .flatMap((record): StampRecord | [] => {
      const { trailId, theme, title, completedAt, previouslyCompletedAt } = record;
      const isRevoked = record.visitedStopIds.some((stopId) => isStopUndone(record, stopId));
      const stampedAt = previouslyCompletedAt ?? (isRevoked ? undefined : completedAt);
      return stampedAt && title && theme ? { id: trailId, kind: theme, title, stampedAt } : [];
    });
  const huntStamps = progress.huntProgress
    .filter(({ huntId }) => !content.hunts.some(({ id }) => id === huntId))
    .flatMap(({ huntId, title, completedAt, previouslyCompletedAt }): StampRecord | [] => {
      const stampedAt = previouslyCompletedAt ?? completedAt;
      return stampedAt && title ? { id: huntId, kind: 'hunt', title, stampedAt } : [];
    });
  return [...trailStamps, ...huntStamps];
}

/**
 * Returns the records that a merge or an editor's deletion completed, with `completedAt` set.
 * Until they are saved, a later change to `content` can revoke their stamps.
 */
export function getUnsavedCompletions(content: PlayableContent, progress: Progress): Progress {
  return {
    trailProgress: progress.trailProgress
      .filter((record) => {
        const trail = content.trails.find(({ id }) => id === record.trailId);
        return !record.completedAt && trail && summarizeTrail(trail, record).state === 'completed';
      })
      .map(recordCompletion),
    huntProgress: progress.huntProgress
      .filter((record) => {
        const hunt = content.hunts.find(({ id }) => id === record.huntId);
        return !record.completedAt && hunt && summarizeHunt(hunt, record).state === 'completed';
      })
      .map(recordCompletion),
  };
}
