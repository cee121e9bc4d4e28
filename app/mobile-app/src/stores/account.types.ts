import type {
  Favourite,
  Itinerary,
  PasswordRequest,
  Progress,
  UserProfile,
  VerifyRequest,
} from '@rambla/core';
import type { AppServices, Unsubscribe } from '@/services/services.types';
import type { SignInPurpose, SignInRequest } from '@/services/sync/accountStorage';
import type { LocalAccountServices } from '@/services/sync/localAccount';
import type { SyncStatus } from '@/services/sync/syncScheduler';
import type { QueueEntry } from '@/services/sync/userRecords';

export type AccountServices = LocalAccountServices &
  Pick<AppServices, 'apiBaseUrl' | 'fetch' | 'createUuid' | 'network' | 'lifecycle' | 'clock'>;

/** Each action resolves once the change is in storage. If it rejects, nothing has changed. */
export interface RecordActions {
  /** `createdAt` restores a removed favourite to its former position. */
  setFavourite(venueId: string, isFavourite: boolean, createdAt?: string): Promise<void>;
  /**
   * `openedVersion` is the itinerary that the edit started from. If another phone has changed it
   * since, the edit is stored as a copy, and the returned itinerary has a different id.
   */
  saveItinerary(itinerary: Itinerary, openedVersion?: Itinerary): Promise<Itinerary>;
  /** Deletes nothing if another phone has changed the itinerary since `openedVersion`. */
  deleteItinerary(id: string, openedVersion?: Itinerary): Promise<void>;
  saveProgress(progress: Partial<Progress>): Promise<void>;
  retryRejectedChanges(): Promise<void>;
  discardRejectedChanges(): Promise<void>;
}

export interface SessionActions {
  requestSignInCode(email: string, purpose: SignInPurpose): Promise<void>;
  signInWithCode(request: VerifyRequest): Promise<void>;
  signInWithPassword(request: PasswordRequest): Promise<void>;
  signOut(): Promise<void>;
  /** Returns the user's data as JSON. For an account, this needs the server. */
  exportData(): Promise<string>;
  /** For `user`, deletes local records only after the server has deleted the account. */
  deleteData(): Promise<void>;
}

export interface AccountState extends RecordActions, SessionActions {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Null for a guest. */
  user: UserProfile | null;
  /** Newest first, as are `itineraries`. */
  favourites: Favourite[];
  itineraries: Itinerary[];
  progress: Progress;
  signInRequest: SignInRequest | null;
  /** Whether the last session ended with a 401 rather than at the user's request. */
  hasSessionExpired: boolean;
  syncStatus: SyncStatus;
  pendingChangeCount: number;
  /** The changes that the server refused, one per record. */
  rejectedEntries: QueueEntry[];
  start(): Unsubscribe;
  /** Reads storage unless it has been read. Never rejects: the outcome is `loadStatus`. */
  loadRecords(): Promise<void>;
  /** Never rejects: the outcome is `syncStatus`. */
  syncNow(): Promise<void>;
}
