import type { ComponentType } from 'react';
import type { City } from '@rambla/core';
import type { LocationService } from './location.types';
import type { MapService } from './map.types';
import type { RecordStorage } from './storage.types';

export type Unsubscribe = () => void;

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Clock {
  getNow(): Date;
  /** Calls `listener` at the start of each minute. */
  subscribeToMinutes(listener: () => void): Unsubscribe;
}

export interface LifecycleService {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface HapticsService {
  playFeedback(kind: 'success' | 'error' | 'selection'): void;
}

export interface LinkingService {
  /** The start of this build's own links, such as `rambla://`. */
  prefix: string;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** `'locationServices'` is the page with the phone's location switch. */
  openSettings(page: 'app' | 'locationServices'): Promise<void>;
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface SharingService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Deletes the copies that `shareJsonFile` has left on the phone. */
  deleteSharedFiles(): Promise<void>;
}

export interface PushMessage {
  title: string;
  body: string;
  /** A deep link, such as `rambla://offers/ID`. */
  url?: string;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface DatePickerProps {
  /** The initial date, as `yyyy-MM-dd`. */
  date: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Everything that only a phone has. The entry point creates it and passes it to `App`. */
export interface AppServices {
  apiBaseUrl: string;
  city: City;
  fetch: typeof fetch;
  createUuid(): string;
  /** The downloaded content. It can be rebuilt from the server. */
  contentStorage: RecordStorage;
  /** The user's own records, in a separate database from the content. */
  userStorage: RecordStorage;
  tokenStore: TokenStore;
  location: LocationService;
  network: NetworkService;
  clock: Clock;
  lifecycle: LifecycleService;
  haptics: HapticsService;
  linking: LinkingService;
  sharing: SharingService;
  push: PushService;
  map: MapService;
  loadWalkingGraph(): Promise<ArrayBuffer>;
  /** Prevents the screen from locking until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Android's back button calls `listener` instead of navigating. */
  subscribeToBackPress(listener: () => void): Unsubscribe;
  /** The platform's date picker. It is open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
