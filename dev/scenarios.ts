import { toRecordedDateTime } from '@/core/calendar';
import { updateSettings } from '@/db/settings';
import type { DevServices } from './DevServices';
import { loadSampleData, SAMPLE_SCENARIOS, type SampleScenario } from './sampleData/loadSampleData';

export function parseScenario(name: string): SampleScenario {
  const scenario = SAMPLE_SCENARIOS.find((candidate) => candidate === name);
  if (!scenario) throw new Error(`scenario "${name}" is not one of ${SAMPLE_SCENARIOS.join(', ')}`);
  return scenario;
}

export function loadScenario({ database, photos }: DevServices, scenario: SampleScenario): void {
  photos.listFileNames().forEach((fileName) => photos.deleteFile(fileName));
  loadSampleData(database, scenario, new Date());
}

/** Sets the entitlement in both the fake store and the cached flag. */
export function setProAccess({ database, billing }: DevServices, hasPro: boolean): void {
  if (hasPro) billing.grantEntitlement();
  else billing.entitlement = { active: false, expiresAt: null };
  const { expiresAt } = billing.entitlement;
  updateSettings(database, {
    isPro: hasPro,
    proExpiresAt: expiresAt && toRecordedDateTime(new Date(expiresAt)),
  });
}
