import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '@/services/services.types';
import { createAccountStore, type AccountStore } from '@/stores/account.store';
import type { AccountServices, AccountState } from '@/stores/account.types';
import { createInMemoryRecordStorage } from '../testing/createInMemoryRecordStorage';

export const WRITE_FAULTS = ['diskFull', 'killBeforeCommit', 'killAfterCommit'] as const;
export type WriteFault = (typeof WRITE_FAULTS)[number];

export interface VirtualPhoneOptions extends Pick<
  AccountServices,
  'apiBaseUrl' | 'fetch' | 'createUuid'
> {
  getNow(): Date;
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Runs the app's account store. Its database and keychain outlive the simulated process. */
export class VirtualPhone {
  storage = createInMemoryRecordStorage();
  token: string | null = null;
  hasSharedFiles = false;
  lastFault: WriteFault | undefined;
  readonly environment = createStore(() => ({ isOnline: true, isInForeground: true }));

  private store!: AccountStore;
  private process = { isAlive: false };
  private stopStore: Unsubscribe = () => undefined;
  private scheduledFault: { fault: WriteFault; skipCount: number } | undefined;

  constructor(private readonly options: VirtualPhoneOptions) {
    this.restart();
  }

  get account(): AccountState {
    return this.store.getState();
  }

  get isAlive(): boolean {
    return this.process.isAlive;
  }

  setOnline(isOnline: boolean): void {
    this.environment.setState({ isOnline });
  }

  /** Lets `skipCount` writes to the database or the keychain succeed, then injects `fault`. */
  scheduleWriteFault(fault: WriteFault, skipCount = 0): void {
    this.scheduledFault = { fault, skipCount };
  }

  cancelWriteFault(): void {
    this.scheduledFault = undefined;
  }

  kill(): void {
    this.process.isAlive = false;
    this.stopStore();
  }

  restart(): void {
    this.kill();
    this.process = { isAlive: true };
    this.store = createAccountStore(this.createServices(this.process));
    this.stopStore = this.account.start();
  }

  private takeDueFault(): WriteFault | undefined {
    if (!this.scheduledFault || this.scheduledFault.skipCount-- > 0) return undefined;
    const { fault } = this.scheduledFault;
    this.cancelWriteFault();
    this.lastFault = fault;
    return fault;
  }

  private createServices(process: { isAlive: boolean }): AccountServices {
    const { apiBaseUrl, createUuid, getNow } = this.options;
    const { environment } = this;

    const runWrite = async (performWrite: () => unknown): Promise<void> => {
      if (!process.isAlive) return waitForever();
      const fault = this.takeDueFault();
      if (fault === 'diskFull') throw new Error('SQLITE_FULL: database or disk is full');
      if (fault !== 'killBeforeCommit') await performWrite();
      if (!fault) return;
      this.kill();
      return waitForever();
    };

    return {
      apiBaseUrl,
      createUuid,
      clock: { getNow, subscribeToMinutes: () => () => undefined },
      fetch: async (...parameters) => {
        if (!process.isAlive) return waitForever();
        if (!environment.getState().isOnline) throw new TypeError('Network request failed');
        return this.options.fetch(...parameters);
      },
      userStorage: {
        readCollection: (collection) => this.storage.readCollection(collection),
        applyOperations: (operations) => runWrite(() => this.storage.applyOperations(operations)),
        deleteDatabase: () => runWrite(() => this.storage.deleteDatabase()),
      },
      tokenStore: {
        readToken: async () => this.token,
        writeToken: (token) => runWrite(() => (this.token = token)),
        deleteToken: () => runWrite(() => (this.token = null)),
      },
      sharing: { deleteSharedFiles: async () => void (this.hasSharedFiles = false) },
      network: {
        subscribe(listener) {
          listener(environment.getState().isOnline);
          return environment.subscribe(({ isOnline }) => listener(isOnline));
        },
      },
      lifecycle: {
        isInForeground: () => environment.getState().isInForeground,
        subscribe: (listener) =>
          environment.subscribe(({ isInForeground }, previous) => {
            if (isInForeground !== previous.isInForeground) listener(isInForeground);
          }),
      },
    };
  }
}
