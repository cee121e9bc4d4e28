import type { Session, UserProfile } from '@rambla/core';
import type { AppServices } from '../services.types';
import {
  createClearOperation,
  createDeviceOperation,
  createUpdateOperations,
  readDeviceRecords,
  readUserRecords,
  type SignInRequest,
} from './accountStorage';
import { mergeGuestRecords } from './enqueueChange';
import { EMPTY_RECORDS, type UserRecords } from './userRecords';

export interface LocalState {
  session: Session | null;
  records: UserRecords;
  signInRequest: SignInRequest | null;
}

/** The phone's durable state. Methods run one at a time, and change memory only after storage. */
export interface LocalAccount {
  getState(): LocalState;
  load(): Promise<void>;
  /** Rejects if `session` has ended, so that its records never reach the next user. */
  updateRecords(
    session: Session | null,
    update: (records: UserRecords) => UserRecords,
  ): Promise<UserRecords>;
  saveSignInRequest(request: SignInRequest): Promise<void>;
  /** Ends any current session, and moves the guest's records into the account. */
  startSession(session: Session): Promise<void>;
  /** Resolves to false if `session` had already ended. */
  endSession(session: Session): Promise<boolean>;
  deleteAccount(user: UserProfile): Promise<void>;
  /** Deletes the records of the guest and of every account, even from a corrupt database. */
  deleteDatabase(): Promise<void>;
}

const EMPTY_STATE: LocalState = { session: null, records: EMPTY_RECORDS, signInRequest: null };

export function createLocalAccount(
  { userStorage, tokenStore }: Pick<AppServices, 'userStorage' | 'tokenStore'>,
  onChange: (state: LocalState) => void,
): LocalAccount {
  let state = EMPTY_STATE;
  let isLoaded = false;
  let lastTask: Promise<unknown> = Promise.resolve();

  function setState(changes: Partial<LocalState>): void {
    state = { ...state, ...changes };
    isLoaded = true;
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
    await userStorage.write([...operations, createDeviceOperation('user', null)]);
    await deleteUnusedToken();
  }

  /** The guest has no records, because sign-in moved them into the account. */
  async function switchToGuest(user: UserProfile, accountRecords: UserRecords): Promise<void> {
    await removeUser(user, accountRecords);
    setState({ session: null, records: EMPTY_RECORDS });
  }

  return {
    getState: () => state,
    load: () => runAfterLoad(async () => undefined),

    updateRecords: (session, update) =>
      runAfterLoad(async () => {
        if (session && session !== state.session) {
          throw new Error('The session ended before its records were written.');
        }
        const records = update(state.records);
        const user = state.session?.user ?? null;
        const operations = createUpdateOperations(user, state.records, records);
        if (operations.length > 0) {
          await userStorage.write(operations);
          setState({ records });
        }
        return state.records;
      }),

    saveSignInRequest: (signInRequest) =>
      runAfterLoad(async () => {
        await userStorage.write([createDeviceOperation('signInRequest', signInRequest)]);
        setState({ signInRequest });
      }),

    startSession: (session) =>
      runAfterLoad(async () => {
        if (state.session) await switchToGuest(state.session.user, state.records);
        const storedRecords = await readUserRecords(userStorage, session.user);
        const records = mergeGuestRecords(storedRecords, state.records);

        // The token comes first: if the process dies in between, the user is still the guest.
        await tokenStore.writeToken(session.token);
        await userStorage.write([
          ...createUpdateOperations(session.user, storedRecords, records),
          createClearOperation(null),
          createDeviceOperation('user', session.user),
          createDeviceOperation('signInRequest', null),
        ]);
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
        await userStorage.write([
          createClearOperation(user),
          createDeviceOperation('signInRequest', null),
        ]);
        setState({ signInRequest: null });
        if (state.session?.user.uid === user.uid) await switchToGuest(user, EMPTY_RECORDS);
      }),

    deleteDatabase: () =>
      runExclusively(async () => {
        await userStorage.reset();
        await deleteUnusedToken();
        setState(EMPTY_STATE);
      }),
  };
}
