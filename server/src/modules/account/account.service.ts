import {
  applyFavouriteChanges,
  applyItineraryChanges,
  mergeProgress,
  progressSchema,
  type AccountData,
  type FavouriteChange,
  type ItineraryChange,
  type Progress,
  type SyncedItinerary,
} from '@rambla/core';
import { addDays } from 'date-fns/addDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { HttpError } from '../../http/HttpError';
import { createUnauthorizedError } from '../auth/auth.errors';
import type { AccountDocuments, AccountRepository, DocumentKind } from './account.types';

const MAX_FAVOURITE_COUNT = 5000;
const MAX_ITINERARY_COUNT = 500;

/** Twice a session's idle timeout, so that a phone that was away long can repeat a request. */
export const CHANGE_ID_RETENTION_DAYS = 180;

/** The seconds since this instant fit a revision, an int32, until 2094. */
const REVISION_EPOCH = new Date('2026-01-01T00:00:00Z');

const EMPTY_DOCUMENTS: AccountDocuments = {
  favourites: [],
  itineraries: { itineraries: [], lastRevision: 0 },
  progress: { trailProgress: [], huntProgress: [] },
};

export interface AccountService {
  getRecords(userId: string): Promise<Omit<AccountData, 'user'>>;
  /** Resolves to the stored JSON of the favourites, so that a response needn't serialise them again. */
  syncFavourites(userId: string, changes: FavouriteChange[]): Promise<string>;
  syncItineraries(userId: string, changes: ItineraryChange[]): Promise<SyncedItinerary[]>;
  syncProgress(userId: string, progress: Progress): Promise<Progress>;
}

function createLimitError(limit: string): HttpError {
  return new HttpError(422, 'limit_exceeded', `An account holds up to ${limit}.`);
}

/** Also drops a repeat within `changes`. */
function selectNewChanges<Change extends { changeId: string }>(
  changes: Change[],
  appliedChangeIds: string[],
): Change[] {
  const seenIds = new Set(appliedChangeIds);
  return changes.filter(({ changeId }) => {
    const isNew = !seenIds.has(changeId);
    seenIds.add(changeId);
    return isNew;
  });
}

export function createAccountService(dependencies: {
  repository: AccountRepository;
  getNow(): Date;
}): AccountService {
  const { repository, getNow } = dependencies;

  /**
   * Runs `update` again whenever another request writes between the read and the write.
   * Resolves to the document's JSON.
   */
  async function updateDocument<Kind extends DocumentKind, Change extends { changeId: string }>(
    userId: string,
    kind: Kind,
    changes: Change[],
    update: (body: AccountDocuments[Kind], newChanges: Change[]) => AccountDocuments[Kind],
  ): Promise<string> {
    const changeIds = changes.map(({ changeId }) => changeId);
    while (true) {
      const snapshot = await repository.readDocument(userId, kind, changeIds);
      const storedJson = snapshot.json ?? JSON.stringify(EMPTY_DOCUMENTS[kind]);
      const newChanges = selectNewChanges(changes, snapshot.appliedChangeIds);
      const json = JSON.stringify(update(JSON.parse(storedJson), newChanges));
      if (newChanges.length === 0 && json === storedJson) return json;

      const result = await repository.writeDocument(userId, kind, {
        json,
        expectedVersion: snapshot.version,
        changeIds,
        changeIdsExpireAt: addDays(getNow(), CHANGE_ID_RETENTION_DAYS),
      });
      if (result === 'written') return json;
      if (result === 'accountDeleted') throw createUnauthorizedError();
    }
  }

  const service: AccountService = {
    async getRecords(userId) {
      const [favouritesJson, itineraries, progress] = await Promise.all([
        service.syncFavourites(userId, []),
        service.syncItineraries(userId, []),
        service.syncProgress(userId, EMPTY_DOCUMENTS.progress),
      ]);
      return { favourites: JSON.parse(favouritesJson), itineraries, ...progress };
    },

    syncFavourites: (userId, changes) =>
      updateDocument(userId, 'favourites', changes, (storedFavourites, newChanges) => {
        const favourites = applyFavouriteChanges(storedFavourites, newChanges);
        if (favourites.length <= MAX_FAVOURITE_COUNT) return favourites;
        throw createLimitError(`${MAX_FAVOURITE_COUNT} favourites`);
      }),

    async syncItineraries(userId, changes) {
      const json = await updateDocument(userId, 'itineraries', changes, (storedSet, newChanges) => {
        if (newChanges.length === 0) return storedSet;
        // A restore from backup rewinds `lastRevision` to values that phones already hold.
        const minRevision = differenceInSeconds(getNow(), REVISION_EPOCH);
        const lastRevision = Math.max(storedSet.lastRevision, minRevision);
        const set = applyItineraryChanges({ ...storedSet, lastRevision }, newChanges);
        if (set.itineraries.length <= MAX_ITINERARY_COUNT) return set;
        throw createLimitError(`${MAX_ITINERARY_COUNT} itineraries`);
      });
      return JSON.parse(json).itineraries;
    },

    async syncProgress(userId, progress) {
      const json = await updateDocument(userId, 'progress', [], (storedProgress) => {
        // Phones validate the response, so a union that exceeds the schema's limits is refused.
        const mergedProgress = progressSchema.safeParse(mergeProgress(storedProgress, progress));
        if (mergedProgress.success) return mergedProgress.data;
        throw new HttpError(422, 'limit_exceeded', 'That is more progress than an account holds.');
      });
      return JSON.parse(json);
    },
  };
  return service;
}
