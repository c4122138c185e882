import type { HostInstance } from 'react-native';
import type { Reminder } from '../domain/reminders';
import type { Settings } from '../domain/settings';
import type { Bank } from './bankLoader';
import type { Billing } from './billing';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** The system's current IANA time zone. */
  getTimeZone(): string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Makes `reminders` the complete set of pending notifications. */
  replaceSchedule(reminders: readonly Reminder[]): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface WakeLock {
  setEnabled(isEnabled: boolean): void;
}

export interface ScreenReader {
  moveFocus(element: HostInstance): void;
}

export interface Services {
  billing: Billing;
  clock: Clock;
  reminders: Reminders;
  screenReader: ScreenReader;
  storage: KeyValueStorage;
  wakeLock: WakeLock;
  loadBank(): Promise<Bank>;
  /** Applies `theme` to what the system draws, such as the status bar and the keyboard. */
  setSystemTheme(theme: Settings['theme']): void;
}
