import type {
  AccountRepository,
  DocumentKind,
  DocumentSnapshot,
  DocumentWrite,
  WriteResult,
} from '@rambla/server/src/modules/account/account.types';

interface Account {
  documents: Partial<Record<DocumentKind, { json: string; version: number }>>;
  expiryTimesByChangeId: Map<string, Date>;
}

export class InMemoryAccountRepository implements AccountRepository {
  private readonly accounts = new Map<string, Account>();
  private readonly deletedUserIds = new Set<string>();

  async readDocument(
    userId: string,
    kind: DocumentKind,
    changeIds: string[],
  ): Promise<DocumentSnapshot> {
    const account = this.accounts.get(userId);
    const document = account?.documents[kind];
    if (!account || !document) return { json: null, version: 0, appliedChangeIds: [] };
    return {
      ...document,
      appliedChangeIds: changeIds.filter((id) => account.expiryTimesByChangeId.has(id)),
    };
  }

  async writeDocument(
    userId: string,
    kind: DocumentKind,
    { json, expectedVersion, changeIds, changeIdsExpireAt }: DocumentWrite,
  ): Promise<WriteResult> {
    if (this.deletedUserIds.has(userId)) return 'accountDeleted';
    const account: Account = this.accounts.get(userId) ?? {
      documents: {},
      expiryTimesByChangeId: new Map(),
    };
    if ((account.documents[kind]?.version ?? 0) !== expectedVersion) return 'versionConflict';

    account.documents[kind] = { json, version: expectedVersion + 1 };
    for (const id of changeIds) account.expiryTimesByChangeId.set(id, changeIdsExpireAt);
    this.accounts.set(userId, account);
    return 'written';
  }

  async purgeExpired(now: Date): Promise<void> {
    for (const { expiryTimesByChangeId } of this.accounts.values()) {
      for (const [changeId, expiresAt] of expiryTimesByChangeId) {
        if (expiresAt <= now) expiryTimesByChangeId.delete(changeId);
      }
    }
  }

  /** The counterpart of PostgreSQL's cascading delete. */
  deleteAccount(userId: string): void {
    this.accounts.delete(userId);
    this.deletedUserIds.add(userId);
  }
}
