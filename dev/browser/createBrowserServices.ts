import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import type { DevServices } from '../DevServices';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { launchOptions } from '../launchOptions';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { createBrowserFileExchange } from './createBrowserFileExchange';
import { createBrowserNotifications } from './createBrowserNotifications';
import { createBrowserPhotoStore } from './createBrowserPhotoStore';
import { openBrowserDatabase } from './openBrowserDatabase';
import { readBrowserLocale } from './readBrowserLocale';
import { simulateTextScale } from './simulateTextScale';

export type BrowserServices = DevServices & Omit<FakeServices, 'flags' | 'deviceLocale'>;

declare global {
  interface Window {
    /** Lets a browser test command the fakes. */
    cadraServices: BrowserServices;
    /** Set by a browser test's init script, to command the fakes before the first screen. */
    configureCadraServices?(services: BrowserServices): void;
  }
}

export async function createBrowserServices(): Promise<BrowserServices> {
  if (launchOptions.textScale !== 1) simulateTextScale(launchOptions.textScale);
  const [database, photos] = await Promise.all([openBrowserDatabase(), createBrowserPhotoStore()]);
  const fakes = { ...createFakeServices(database), notifications: createBrowserNotifications() };

  const updateConnectivity = (): void => fakes.connectivity.setOnline(navigator.onLine);
  updateConnectivity();
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);

  return {
    ...fakes,
    browserFakes: fakes,
    createId: () => crypto.randomUUID(),
    flags: AsyncStorage,
    deviceLocale: { readSettings: readBrowserLocale, restartRuntime: reloadAppAsync },
    photos,
    fileExchange: createBrowserFileExchange(),
    DateTimeInput: BrowserDateTimeInput,
  };
}
