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
    await restoreFakeState(services);
    return services;
  }

  const { createBrowserServices } = await import('./browser/createBrowserServices');
  const services = await createBrowserServices();
  await restoreFakeState(services);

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

/** The fakes forget purchases and permissions on a restart, so they start from the settings. */
async function restoreFakeState({ database, billing, health }: DevServices): Promise<void> {
  await migrateDatabase(database);
  const { isPro, proExpiresAt, healthSyncOn } = readSettings(database);
  billing.entitlement = { active: isPro, expiresAt: proExpiresAt };
  if (healthSyncOn) health.permission = 'granted';
}
