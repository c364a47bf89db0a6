import type { HealthClient, HealthWeightSample } from '@/services/health/HealthClient';

export interface FakeHealthClient extends HealthClient {
  samples: HealthWeightSample[];
  permission: 'undetermined' | 'granted' | 'denied';
  /** The user's answer to the system sheet, which shows only while `undetermined`. */
  promptResult: 'granted' | 'denied';
  /** While true, `saveWeight` rejects. */
  shouldFailWrites: boolean;
  /** Adds a sample that another app or a scale wrote. */
  addExternalSample(sample: { measuredAt: Date; kg: number }): void;
}

export function createFakeHealthClient(): FakeHealthClient {
  function addSample(sample: Omit<HealthWeightSample, 'id'>): void {
    // The logbook remembers imported identifiers, so they must not repeat after a restart.
    fake.samples.push({ ...sample, id: `health-${Date.now()}-${fake.samples.length}` });
  }

  const fake: FakeHealthClient = {
    samples: [],
    permission: 'undetermined',
    promptResult: 'granted',
    shouldFailWrites: false,

    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptResult;
      return fake.hasPermission();
    },
    hasPermission: async () => fake.permission === 'granted',
    async listWeights(measuredSince) {
      if (fake.permission !== 'granted') return [];
      return fake.samples.filter(({ measuredAt }) => measuredAt >= measuredSince);
    },
    async saveWeight({ measuredAt, kg }) {
      if (fake.permission !== 'granted') throw new Error('Writing weights is not authorized');
      if (fake.shouldFailWrites) throw new Error('Injected failure: saveWeight');
      addSample({ measuredAt, kg, isOwnSample: true });
    },

    addExternalSample: (sample) => addSample({ ...sample, isOwnSample: false }),
  };
  return fake;
}
