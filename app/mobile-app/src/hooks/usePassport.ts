import { useEffect } from 'react';
import {
  getUnlistedStamps,
  getUnsavedCompletions,
  type ProgressSummary,
  type StampRecord,
} from '@rambla/core';
import { useAccount } from './useAccount';
import { useContent } from './useContent';
import { useHuntEntries, useSaveProgress, useTrailEntries } from './useProgress';

/** A listed trail or hunt. */
export interface PassportEntry extends Omit<StampRecord, 'stampedAt'> {
  summary: ProgressSummary;
}

export interface PassportContents {
  /** Oldest first. It includes the stamps of deleted trails and hunts. */
  stamps: StampRecord[];
  /** The stamps earned, plus those that can still be earned. */
  totalCount: number;
  activeEntries: PassportEntry[];
}

export function usePassport(): PassportContents {
  const trails = useContent((state) => state.trails);
  const hunts = useContent((state) => state.hunts);
  const progress = useAccount((state) => state.progress);
  const saveProgress = useSaveProgress();
  const trailEntries = useTrailEntries();
  const huntEntries = useHuntEntries();

  useEffect(() => {
    const completions = getUnsavedCompletions({ trails, hunts }, progress);
    if (completions.trailProgress.length + completions.huntProgress.length > 0) {
      void saveProgress(completions);
    }
  }, [trails, hunts, progress, saveProgress]);

  const entries: PassportEntry[] = [
    ...huntEntries.map(({ hunt: { id, title }, summary }) => ({
      id,
      kind: 'hunt' as const,
      title,
      summary,
    })),
    ...trailEntries.map(({ trail: { id, theme, title }, summary }) => ({
      id,
      kind: theme,
      title,
      summary,
    })),
  ];
  const listedStamps = entries.flatMap(({ summary: { stampedAt }, ...entry }) =>
    stampedAt ? { ...entry, stampedAt } : [],
  );
  const unlistedStamps = getUnlistedStamps({ trails, hunts }, progress);

  return {
    stamps: [...listedStamps, ...unlistedStamps].sort(
      (a, b) => Date.parse(a.stampedAt) - Date.parse(b.stampedAt),
    ),
    totalCount: entries.length + unlistedStamps.length,
    activeEntries: entries.filter(({ summary }) => summary.state === 'inProgress'),
  };
}
