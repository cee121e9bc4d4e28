import type {
  ContentKind,
  EditableData,
  EditableRecord,
  VenuePage,
  VenueQuery,
} from '@rambla/core';
import {
  keepPreviousData,
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasStatus } from './ApiError';
import { requestJson } from './client';
import { queryClient } from './queryClient';

export type RecordOf<Kind extends ContentKind = ContentKind> = EditableRecord<EditableData[Kind]>;

export interface RecordEdit {
  baseRevision: number;
  isDraft?: boolean;
  data: object;
}

/** The record's path in both the API and the router. */
export function getRecordPath(kind: ContentKind, id: string): string {
  return `/${kind}/${encodeURIComponent(id)}`;
}

async function requestChange<Result>(...request: Parameters<typeof requestJson>): Promise<Result> {
  try {
    return await requestJson<Result>(...request);
  } finally {
    // A refusal can mean that the cached lists are out of date too.
    void queryClient.invalidateQueries();
  }
}

export function fetchRecord<Kind extends ContentKind>(
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind>> {
  return requestJson(getRecordPath(kind, id));
}

export function fetchAuthors(
  kind: ContentKind,
  id: string,
  afterRevision: number,
): Promise<string[]> {
  return requestJson(`${getRecordPath(kind, id)}/authors`, { query: { afterRevision } });
}

export function saveRecord<Kind extends ContentKind>(
  kind: Kind,
  id: string,
  edit: RecordEdit,
): Promise<RecordOf<Kind>> {
  return requestChange(getRecordPath(kind, id), { method: 'PUT', body: edit });
}

export function deleteRecord(kind: ContentKind, id: string, baseRevision: number): Promise<void> {
  return requestChange(getRecordPath(kind, id), { method: 'DELETE', body: { baseRevision } });
}

export function restoreRecord<Kind extends ContentKind>(
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind>> {
  return requestChange('/history/restore', { method: 'POST', body: { kind, id } });
}

export function useRecordList<Item>(kind: Exclude<ContentKind, 'venues'>): UseQueryResult<Item[]> {
  return useQuery({ queryKey: [kind, 'list'], queryFn: () => requestJson<Item[]>(`/${kind}`) });
}

export function useVenuePage(query: Partial<VenueQuery>): UseQueryResult<VenuePage> {
  return useQuery({
    queryKey: ['venues', 'list', query],
    queryFn: ({ signal }) => requestJson<VenuePage>('/venues', { query, signal }),
    placeholderData: keepPreviousData,
  });
}

function createVenueQuery(venueId: string): UseQueryOptions<RecordOf<'venues'>> {
  return {
    queryKey: ['venues', 'record', venueId],
    queryFn: venueId ? () => fetchRecord('venues', venueId) : skipToken,
  };
}

/** Also returns a deleted venue. An empty `venueId` disables the query. */
export function useVenueRecord(venueId: string): UseQueryResult<RecordOf<'venues'>> {
  return useQuery(createVenueQuery(venueId));
}

/** Returns those of `venueIds` that are deleted or never existed. Empty ids are ignored. */
export function useMissingVenueIds(venueIds: readonly string[]): string[] {
  const uniqueIds = [...new Set(venueIds)].filter(Boolean);
  const results = useQueries({ queries: uniqueIds.map(createVenueQuery) });
  return uniqueIds.filter((_, index) => {
    const { data, error } = results[index]!;
    return data?.isDeleted || hasStatus(error, 404);
  });
}
