import type { UserProfile } from '@rambla/core';
import { selectItineraries, type UserRecords } from './userRecords';

export interface AccountRecords {
  user: UserProfile;
  records: UserRecords;
}

/**
 * An itinerary editor can stay open after a 401. This in-memory index lets its Save reach the
 * account that owns the itinerary, on the right revision, instead of the guest or the next user.
 */
export class SignedOutAccounts {
  private readonly ownerIdsByItineraryId = new Map<string, string>();
  private readonly accountsById = new Map<string, AccountRecords>();

  /** Call it on every change, since an open itinerary may have left `records` by sign-out. */
  recordOwnership({ user, records }: AccountRecords): void {
    for (const { id } of selectItineraries(records)) this.ownerIdsByItineraryId.set(id, user.uid);
  }

  findOwner(itineraryId: string): AccountRecords | undefined {
    return this.accountsById.get(this.ownerIdsByItineraryId.get(itineraryId) ?? '');
  }

  getRecords(user: UserProfile): UserRecords | undefined {
    return this.accountsById.get(user.uid)?.records;
  }

  putAccount(account: AccountRecords): void {
    this.accountsById.set(account.user.uid, account);
  }

  removeAccount(user: UserProfile): void {
    this.accountsById.delete(user.uid);
  }

  removeAll(): void {
    this.accountsById.clear();
  }
}
