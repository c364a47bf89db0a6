import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { ComponentType } from 'react';
import type { Authenticator, ScreenPrivacy } from './authentication/Authenticator';
import type { Billing } from './billing/Billing';
import type { Connectivity } from './connectivity/Connectivity';
import type { DateTimeInputProps } from './dateTimeInput/DateTimeInputProps';
import type { FileExchange, PhotoStore } from './files/Files';
import type { HealthClient } from './health/HealthClient';
import type { InsightsClient } from './insights/InsightsClient';
import type { DeviceLocale } from './locale/DeviceLocale';
import type { NotificationScheduler } from './notifications/NotificationScheduler';

/** Small string flags that are not part of the logbook. AsyncStorage satisfies it. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Everything outside the JavaScript runtime. An entry point creates it and hands it to `App`. */
export interface Services {
  /** Open, and migrated by `App` before the first screen. */
  database: BaseSQLiteDatabase<'sync', unknown>;
  /** Returns a random UUID. */
  createId(): string;
  appVersion: string;
  flags: FlagStore;
  deviceLocale: DeviceLocale;
  notifications: NotificationScheduler;
  authenticator: Authenticator;
  screenPrivacy: ScreenPrivacy;
  photos: PhotoStore;
  fileExchange: FileExchange;
  connectivity: Connectivity;
  billing: Billing;
  /** `null` when the build has no proxy address. */
  insights: InsightsClient | null;
  /** `null` where Apple Health does not exist. */
  health: HealthClient | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  playSaveHaptic(): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

export type CreateServices = () => Promise<Services>;
