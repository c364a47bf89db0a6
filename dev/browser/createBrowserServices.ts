import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { createBrowserFileExchange } from './createBrowserFileExchange';
import { createBrowserNotifications } from './createBrowserNotifications';
import { createBrowserPhotoStore } from './createBrowserPhotoStore';
import { openBrowserDatabase } from './openBrowserDatabase';
import { readBrowserLocale } from './readBrowserLocale';
import type { Services } from '@/services/Services';

export type BrowserServices = Omit<FakeServices, 'flags' | 'deviceLocale'> & Services;

export async function createBrowserServices(): Promise<BrowserServices> {
  const [database, photos] = await Promise.all([openBrowserDatabase(), createBrowserPhotoStore()]);
  const fakes = createFakeServices(database);

  const updateConnectivity = (): void => fakes.connectivity.setOnline(navigator.onLine);
  updateConnectivity();
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);

  return {
    ...fakes,
    createId: () => crypto.randomUUID(),
    flags: AsyncStorage,
    deviceLocale: { readSettings: readBrowserLocale, restartRuntime: reloadAppAsync },
    notifications: createBrowserNotifications(),
    photos,
    fileExchange: createBrowserFileExchange(),
    DateTimeInput: BrowserDateTimeInput,
  };
}
