import type { Database } from '@/db/database';
import type { Services } from '@/services/Services';
import { createFakeAuthenticator, type FakeAuthenticator } from './createFakeAuthenticator';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeConnectivity, type FakeConnectivity } from './createFakeConnectivity';
import { createFakeDeviceLocale, type FakeDeviceLocale } from './createFakeDeviceLocale';
import { createFakeFileExchange, type FakeFileExchange } from './createFakeFileExchange';
import { createFakeFlagStore, type FakeFlagStore } from './createFakeFlagStore';
import { createFakeHealthClient, type FakeHealthClient } from './createFakeHealthClient';
import { createFakeInsightsClient, type FakeInsightsClient } from './createFakeInsightsClient';
import { createFakeNotifications, type FakeNotifications } from './createFakeNotifications';
import { createFakePhotoStore, type FakePhotoStore } from './createFakePhotoStore';
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './createFakeScreenPrivacy';
import { FakeDateTimeInput } from './FakeDateTimeInput';

export interface FakeServices extends Services {
  flags: FakeFlagStore;
  deviceLocale: FakeDeviceLocale;
  notifications: FakeNotifications;
  authenticator: FakeAuthenticator;
  screenPrivacy: FakeScreenPrivacy;
  photos: FakePhotoStore;
  fileExchange: FakeFileExchange;
  connectivity: FakeConnectivity;
  billing: FakeBilling;
  insights: FakeInsightsClient;
  health: FakeHealthClient;
  callCounts: { playSaveHaptic: number; openSystemSettings: number };
}

let idCount = 0;

/** A sequential UUID, unique in this process, so that a relaunch on one database cannot collide. */
function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createFakeServices(database: Database): FakeServices {
  const callCounts = { playSaveHaptic: 0, openSystemSettings: 0 };

  return {
    database,
    createId: createSequentialId,
    appVersion: '1.0.0',
    flags: createFakeFlagStore(),
    deviceLocale: createFakeDeviceLocale(),
    notifications: createFakeNotifications(),
    authenticator: createFakeAuthenticator(),
    screenPrivacy: createFakeScreenPrivacy(),
    photos: createFakePhotoStore(),
    fileExchange: createFakeFileExchange(),
    connectivity: createFakeConnectivity(),
    billing: createFakeBilling(),
    insights: createFakeInsightsClient(),
    health: createFakeHealthClient(),
    DateTimeInput: FakeDateTimeInput,
    isScreenReaderEnabled: async () => false,
    callCounts,
    async playSaveHaptic() {
      callCounts.playSaveHaptic += 1;
    },
    async openSystemSettings() {
      callCounts.openSystemSettings += 1;
    },
  };
}
