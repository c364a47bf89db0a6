import { Platform } from 'react-native';
import { migrateDatabase } from '@/db/migrateDatabase';
import { readSettings } from '@/db/settings';
import type { DevServices } from './DevServices';
import { launchOptions } from './launchOptions';
import { loadScenario, parseScenario, setProAccess } from './scenarios';

/** Imports each platform's services on demand, because neither set loads on the other platform. */
export async function createDevServices(): Promise<DevServices> {
  if (Platform.OS !== 'web') {
    const { createPhoneServices } = await import('./phone/createPhoneServices');
    const services = await createPhoneServices();
    await restoreEntitlement(services);
    return services;
  }

  const { createBrowserServices } = await import('./browser/createBrowserServices');
  const services = await createBrowserServices();
  await restoreEntitlement(services);

  const { scenario, hasPro } = launchOptions;
  if (scenario !== null) {
    loadScenario(services, parseScenario(scenario));
    services.notifications.permission = 'granted';
  }
  if (scenario !== null || hasPro) setProAccess(services, hasPro);

  window.cadraServices = services;
  window.configureCadraServices?.(services);
  return services;
}

/** The fake store forgets its purchases on a restart, so it starts from the cached entitlement. */
async function restoreEntitlement({ database, billing }: DevServices): Promise<void> {
  await migrateDatabase(database);
  const { isPro, proExpiresAt } = readSettings(database);
  billing.entitlement = { active: isPro, expiresAt: proExpiresAt };
}
