import type { ChangeSet, HistoryEntry, HistoryPage } from '@rambla/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { requestJson } from '../../api/client';
import { restoreRecord } from '../../api/records';
import { useSnackbar } from '../../hooks/useSnackbar';

/** An empty value doesn't filter. */
export type HistoryFilter = Record<'search' | 'kind' | 'recordId' | 'action', string>;

export const NO_FILTER: HistoryFilter = { search: '', kind: '', recordId: '', action: '' };

export function useChangeSets(filter: HistoryFilter): UseInfiniteQueryResult<ChangeSet[]> {
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: ({ pageParam, signal }) =>
      requestJson<HistoryPage>('/history', {
        query: { ...filter, beforeVersion: pageParam },
        signal,
      }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextVersion }) => nextVersion,
    select: ({ pages }) => pages.flatMap(({ changeSets }) => changeSets),
    placeholderData: keepPreviousData,
  });
}

/** Loads the entries that follow those which came with the change set. */
export function useLaterEntries(
  { version, entries }: ChangeSet,
  filter: HistoryFilter,
  isEnabled: boolean,
): UseInfiniteQueryResult<HistoryEntry[]> {
  return useInfiniteQuery({
    queryKey: ['history', filter, version],
    queryFn: ({ pageParam, signal }) =>
      requestJson<HistoryEntry[]>('/history/entries', {
        query: { ...filter, version, afterPosition: pageParam },
        signal,
      }),
    initialPageParam: entries.at(-1)?.position,
    getNextPageParam: (page) => page.at(-1)?.position,
    select: ({ pages }) => pages.flat(),
    enabled: isEnabled,
  });
}

export function useRestore(entry: HistoryEntry): UseMutationResult<unknown, Error, void> {
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: () => restoreRecord(entry.kind, entry.recordId),
    onSuccess: () => showSnackbar(`“${entry.title}” is restored.`),
    onError: ({ message }) => showSnackbar(message),
  });
}
