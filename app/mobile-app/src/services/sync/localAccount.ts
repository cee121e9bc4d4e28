import type { Session, UserProfile } from '@rambla/core';
import type { AppServices, SharingService } from '../services.types';
import {
  createClearOperation,
  createDeviceOperation,
  createUpdateOperations,
  readDeviceRecords,
  readUserRecords,
  type SignInRequest,
} from './accountStorage';
import { mergeGuestRecords } from './enqueueChange';
import { SignedOutAccounts } from './SignedOutAccounts';
import { EMPTY_RECORDS, type UserRecords } from './userRecords';

export interface LocalState {
  session: Session | null;
  records: UserRecords;
  signInRequest: SignInRequest | null;
}

export type RecordsUpdate = (records: UserRecords) => UserRecords;

/** The phone's durable state. Methods run one at a time, and change memory only after storage. */
export interface LocalAccount {
  getState(): LocalState;
  loadRecords(): Promise<void>;
  /** Rejects if `session` has ended, so that its records never reach the next user. */
  updateRecords(session: Session | null, update: RecordsUpdate): Promise<UserRecords>;
  /** Updates the records that `itineraryId` came from, even if their session has ended. */
  updateOwnerRecords(itineraryId: string, update: RecordsUpdate): Promise<UserRecords>;
  saveSignInRequest(request: SignInRequest): Promise<void>;
  /** Ends any current session, and moves the guest's records into the account. */
  startSession(session: Session): Promise<void>;
  /** Resolves to false if `session` had already ended. */
  endSession(session: Session): Promise<boolean>;
  deleteAccount(user: UserProfile): Promise<void>;
  /** Deletes the records of the guest and of every account, even from a corrupt database. */
  deleteDatabase(): Promise<void>;
}

export interface LocalAccountServices extends Pick<AppServices, 'userStorage' | 'tokenStore'> {
  sharing: Pick<SharingService, 'deleteSharedFiles'>;
}

const EMPTY_STATE: LocalState = { session: null, records: EMPTY_RECORDS, signInRequest: null };

export function createLocalAccount(
  { userStorage, tokenStore, sharing }: LocalAccountServices,
  onChange: (state: LocalState) => void,
): LocalAccount {
  const signedOutAccounts = new SignedOutAccounts();
  let state = EMPTY_STATE;
  let isLoaded = false;
  let lastTask: Promise<unknown> = Promise.resolve();

  function setState(changes: Partial<LocalState>): void {
    state = { ...state, ...changes };
    isLoaded = true;
    const { session, records } = state;
    if (session) signedOutAccounts.recordOwnership({ user: session.user, records });
    onChange(state);
  }

  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  function runAfterLoad<Result>(task: () => Promise<Result>): Promise<Result> {
    return runExclusively(async () => {
      if (!isLoaded) await loadState();
      return task();
    });
  }

  /** A token without a stored user is never used, and the next launch deletes it again. */
  async function deleteUnusedToken(): Promise<void> {
    await tokenStore.deleteToken().catch(() => undefined);
  }

  /** Runs after the commit that removed the user, so a failure must not reject that operation. */
  async function deleteTokenAndExports(): Promise<void> {
    await deleteUnusedToken();
    await sharing.deleteSharedFiles().catch(() => undefined);
  }

  async function loadState(): Promise<void> {
    const { user, signInRequest } = await readDeviceRecords(userStorage);
    const token = user && (await tokenStore.readToken());
    const session = user && token ? { user, token } : null;

    // A restored backup has the database without the keychain; an iOS reinstall has the reverse.
    if (user && !token) await removeUser(user, await readUserRecords(userStorage, user));
    if (!user) await deleteUnusedToken();

    const records = await readUserRecords(userStorage, session?.user ?? null);
    setState({ session, records, signInRequest });
  }

  /** Records with unsent changes stay in the account's own collection until it signs in again. */
  async function removeUser(user: UserProfile, { queue }: UserRecords): Promise<void> {
    const operations = queue.length === 0 ? [createClearOperation(user)] : [];
    await userStorage.applyOperations([...operations, createDeviceOperation('user', null)]);
    await deleteTokenAndExports();
  }

  /** The guest has no records, because sign-in moved them into the account. */
  async function switchToGuest(user: UserProfile, accountRecords: UserRecords): Promise<void> {
    await removeUser(user, accountRecords);
    signedOutAccounts.putAccount({ user, records: accountRecords });
    setState({ session: null, records: EMPTY_RECORDS });
  }

  async function updateCurrentRecords(update: RecordsUpdate): Promise<UserRecords> {
    const records = update(state.records);
    const operations = createUpdateOperations(state.session?.user ?? null, state.records, records);
    if (operations.length > 0) {
      await userStorage.applyOperations(operations);
      setState({ records });
    }
    return state.records;
  }

  return {
    getState: () => state,
    loadRecords: () => runAfterLoad(async () => undefined),

    updateRecords: (session, update) =>
      runAfterLoad(async () => {
        if (session && session !== state.session) {
          throw new Error('The session ended before its records were written.');
        }
        return updateCurrentRecords(update);
      }),

    updateOwnerRecords: (itineraryId, update) =>
      runAfterLoad(async () => {
        const owner = signedOutAccounts.findOwner(itineraryId);
        if (!owner) return updateCurrentRecords(update);

        const records = update(owner.records);
        const storedRecords = await readUserRecords(userStorage, owner.user);
        await userStorage.applyOperations(
          createUpdateOperations(owner.user, storedRecords, records),
        );
        signedOutAccounts.putAccount({ user: owner.user, records });
        return records;
      }),

    saveSignInRequest: (signInRequest) =>
      runAfterLoad(async () => {
        await userStorage.applyOperations([createDeviceOperation('signInRequest', signInRequest)]);
        setState({ signInRequest });
      }),

    startSession: (session) =>
      runAfterLoad(async () => {
        if (state.session) await switchToGuest(state.session.user, state.records);
        const storedRecords = await readUserRecords(userStorage, session.user);
        const accountRecords = signedOutAccounts.getRecords(session.user) ?? storedRecords;
        const records = mergeGuestRecords(accountRecords, state.records);

        // The token comes first: if the process dies in between, the user is still the guest.
        await tokenStore.writeToken(session.token);
        await userStorage.applyOperations([
          ...createUpdateOperations(session.user, storedRecords, records),
          createClearOperation(null),
          createDeviceOperation('user', session.user),
          createDeviceOperation('signInRequest', null),
        ]);
        signedOutAccounts.removeAccount(session.user);
        setState({ session, records, signInRequest: null });
      }),

    endSession: (session) =>
      runAfterLoad(async () => {
        if (session !== state.session) return false;
        await switchToGuest(session.user, state.records);
        return true;
      }),

    deleteAccount: (user) =>
      runAfterLoad(async () => {
        // A sync can get the deleted account's 401, and end the session, before this runs.
        if (state.session?.user.uid === user.uid) await switchToGuest(user, EMPTY_RECORDS);
        else await userStorage.applyOperations([createClearOperation(user)]);
        signedOutAccounts.removeAccount(user);
      }),

    deleteDatabase: () =>
      runExclusively(async () => {
        await userStorage.deleteDatabase();
        await deleteTokenAndExports();
        signedOutAccounts.removeAll();
        setState(EMPTY_STATE);
      }),
  };
}
