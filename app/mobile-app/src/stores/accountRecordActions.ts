import type { Itinerary } from '@rambla/core';
import { discardRejectedEntries, requeueRejectedEntries } from '@/services/sync/batches';
import { enqueueFavourite, enqueueItinerary, enqueueProgress } from '@/services/sync/enqueueChange';
import type { LocalAccount, RecordsUpdate } from '@/services/sync/localAccount';
import { findVersion, resolveEdit } from '@/services/sync/itineraryVersions';
import type { SyncScheduler } from '@/services/sync/syncScheduler';
import { EMPTY_RECORDS, selectItineraries, type RecordKind } from '@/services/sync/userRecords';
import type { AccountServices, RecordActions } from './account.types';

export function createRecordActions(
  { createUuid, clock }: AccountServices,
  localAccount: LocalAccount,
  scheduler: SyncScheduler,
): RecordActions {
  function updateRecords(update: RecordsUpdate): Promise<unknown> {
    return localAccount.updateRecords(localAccount.getState().session, update);
  }

  async function enqueueChange(
    kind: RecordKind,
    update: RecordsUpdate,
    openedVersion?: Itinerary,
  ): Promise<void> {
    if (openedVersion) await localAccount.updateOwnerRecords(openedVersion.id, update);
    else await updateRecords(update);
    if (localAccount.getState().session) scheduler.scheduleSync(kind);
  }

  return {
    setFavourite: (venueId, isFavourite, createdAt = clock.getNow().toISOString()) =>
      enqueueChange('favourites', (records) =>
        enqueueFavourite(records, {
          changeId: createUuid(),
          venueId,
          createdAt,
          isDeleted: !isFavourite,
        }),
      ),

    async saveItinerary(edit, openedVersion) {
      let itinerary = edit;
      const enqueueEdit: RecordsUpdate = (records) => {
        if (openedVersion) {
          itinerary = resolveEdit(selectItineraries(records), edit, openedVersion, createUuid());
        }
        return enqueueItinerary(records, { changeId: createUuid(), isDeleted: false, itinerary });
      };
      await enqueueChange('itineraries', enqueueEdit, openedVersion);
      return itinerary;
    },

    deleteItinerary(id, openedVersion) {
      const enqueueDeletion: RecordsUpdate = (records) => {
        const itineraries = selectItineraries(records);
        const itinerary = openedVersion
          ? findVersion(itineraries, openedVersion)
          : itineraries.find((candidate) => candidate.id === id);
        if (!itinerary) return records;
        return enqueueItinerary(records, { changeId: createUuid(), isDeleted: true, itinerary });
      };
      return enqueueChange('itineraries', enqueueDeletion, openedVersion);
    },

    saveProgress: (progress) =>
      enqueueChange('progress', (records) =>
        enqueueProgress(records, createUuid(), { ...EMPTY_RECORDS.snapshot.progress, ...progress }),
      ),

    async retryRejectedChanges() {
      await updateRecords(requeueRejectedEntries);
      await scheduler.syncAll();
    },

    async discardRejectedChanges() {
      await updateRecords(discardRejectedEntries);
    },
  };
}
