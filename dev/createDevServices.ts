import { migrateDatabase } from '@/db/migrateDatabase';
import { readSettings } from '@/db/settings';
import { createBrowserServices, type BrowserServices } from './browser/createBrowserServices';
import { launchOptions } from './launchOptions';
import { loadScenario, parseScenario, setProAccess } from './scenarios';

declare global {
  interface Window {
    /** Lets a browser test command the fakes. */
    cadraServices: BrowserServices;
    /** Set by a browser test's init script, to command the fakes before the first screen. */
    configureCadraServices?(services: BrowserServices): void;
  }
}

export async function createDevServices(): Promise<BrowserServices> {
  const services = await createBrowserServices();
  await migrateDatabase(services.database);

  // The fake store forgets its purchases on a restart, so it starts from the cached entitlement.
  const { isPro, proExpiresAt } = readSettings(services.database);
  services.billing.entitlement = { active: isPro, expiresAt: proExpiresAt };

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
