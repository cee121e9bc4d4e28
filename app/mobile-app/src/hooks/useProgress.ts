import { useCallback, useMemo } from 'react';
import {
  summarizeHunt,
  summarizeTrail,
  type Hunt,
  type HuntSummary,
  type Progress,
  type Trail,
  type TrailSummary,
} from '@rambla/core';
import { commonStrings } from '@/i18n/common.strings';
import { useAccount } from './useAccount';
import { useContent } from './useContent';
import { useToast } from './useToast';

export interface TrailEntry {
  trail: Trail;
  summary: TrailSummary;
}

export interface HuntEntry {
  hunt: Hunt;
  summary: HuntSummary;
}

export function useTrailEntries(): TrailEntry[] {
  const trails = useContent((state) => state.trails);
  const records = useAccount((state) => state.progress.trailProgress);
  return useMemo(
    () =>
      trails.map((trail) => {
        const progress = records.find(({ trailId }) => trailId === trail.id);
        return { trail, summary: summarizeTrail(trail, progress) };
      }),
    [trails, records],
  );
}

export function useHuntEntries(): HuntEntry[] {
  const hunts = useContent((state) => state.hunts);
  const records = useAccount((state) => state.progress.huntProgress);
  return useMemo(
    () =>
      hunts.map((hunt) => {
        const progress = records.find(({ huntId }) => huntId === hunt.id);
        return { hunt, summary: summarizeHunt(hunt, progress) };
      }),
    [hunts, records],
  );
}

/** The returned function resolves to whether the write succeeded, and reports a failure itself. */
export function useSaveProgress(): (progress: Partial<Progress>) => Promise<boolean> {
  const saveProgress = useAccount((state) => state.saveProgress);
  const showToast = useToast();
  return useCallback(
    async (progress) => {
      try {
        await saveProgress(progress);
        return true;
      } catch {
        showToast({ message: commonStrings.saveFailed });
        return false;
      }
    },
    [saveProgress, showToast],
  );
}
