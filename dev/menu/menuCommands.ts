import { MILLISECONDS_PER_HOUR } from '@/core/calendar';
import type { DevServices } from '../DevServices';
import { SAMPLE_SCENARIOS } from '../sampleData/loadSampleData';
import { loadScenario, setProAccess } from '../scenarios';

export interface CommandGroup {
  title: string;
  /** The app reads the result at launch, as it would read a change made outside it. */
  requiresRelaunch: boolean;
  commands: Record<string, () => void>;
}

export function listCommandGroups(services: DevServices): CommandGroup[] {
  const { billing, health, browserFakes } = services;
  const groups: CommandGroup[] = [
    {
      title: 'Replace the logbook with sample data',
      requiresRelaunch: true,
      commands: Object.fromEntries(
        SAMPLE_SCENARIOS.map((scenario) => [scenario, () => loadScenario(services, scenario)]),
      ),
    },
    {
      title: 'Pro',
      requiresRelaunch: true,
      commands: {
        Grant: () => setProAccess(services, true),
        Revoke: () => setProAccess(services, false),
        'Expire in the store': billing.expireEntitlement,
      },
    },
    {
      title: 'Health',
      requiresRelaunch: true,
      commands: {
        'Add 81.2 kg from a scale': () =>
          health.addExternalSample({
            measuredAt: new Date(Date.now() - MILLISECONDS_PER_HOUR),
            kg: 81.2,
          }),
      },
    },
  ];
  if (!browserFakes) return groups;

  const { setOnline } = browserFakes.connectivity;
  const commands = { 'Go offline': () => setOnline(false), 'Go online': () => setOnline(true) };
  return [...groups, { title: 'Connection', requiresRelaunch: false, commands }];
}
