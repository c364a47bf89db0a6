import { addDays, toLocalDate, toRecordedDateTime } from '@/core/calendar';
import {
  getReadStart,
  isImportableSample,
  removeDuplicates,
  toMeasurement,
} from '@/core/healthSync';
import type { WeightEntry } from '@/core/model';
import type { Database } from '@/db/database';
import {
  findNewSampleIds,
  listEntriesSince,
  listUnexportedEntries,
  recordExports,
  recordImport,
} from '@/db/healthSync';
import { readSettings, updateSettings } from '@/db/settings';
import type { HealthClient, HealthWeightSample } from '@/services/health/HealthClient';

/** Entries are stored by wall-clock time, and UTC offsets differ by up to 26 hours. */
const OFFSET_MARGIN_DAY_COUNT = 2;

export interface SyncContext {
  database: Database;
  health: HealthClient;
  createId(): string;
  /** Health samples cannot be deleted, so nothing is synced while a write can be undone. */
  isUndoPending(): boolean;
}

export interface SyncOptions {
  /** Reads all of Health, not only the period around the last sync. */
  readsAllSamples: boolean;
}

export type SyncOutcome = 'synced' | 'permissionDenied' | 'interrupted';

/** The logbook can change during any `await`, so each step checks this again. */
function canContinue({ database, isUndoPending }: SyncContext): boolean {
  return readSettings(database).healthSyncOn && !isUndoPending();
}

function importSamples({ database, createId }: SyncContext, samples: HealthWeightSample[]): void {
  const importableIds = samples.filter(isImportableSample).map((sample) => sample.id);
  const newIds = findNewSampleIds(database, importableIds);
  if (newIds.size === 0) return;

  const newSamples = samples.filter((sample) => newIds.has(sample.id));
  const oldestSample = newSamples.reduce((oldest, sample) =>
    sample.measuredAt < oldest.measuredAt ? sample : oldest,
  );
  const fromDate = addDays(toLocalDate(oldestSample.measuredAt), -OFFSET_MARGIN_DAY_COUNT);
  // Earlier samples count as known, so that a second app's copy cannot restore a deleted entry.
  const knownMeasurements = [
    ...listEntriesSince(database, fromDate).map(toMeasurement),
    ...samples.filter((sample) => !newIds.has(sample.id)),
  ];
  const entries = removeDuplicates(newSamples, knownMeasurements).map((sample): WeightEntry => ({
    id: createId(),
    measuredAt: toRecordedDateTime(sample.measuredAt),
    kg: sample.kg,
    source: 'health',
    healthId: sample.id,
  }));
  recordImport(database, [...newIds], entries);
}

/**
 * Tries every entry, then rejects if any write failed. A failed write may still have been stored;
 * the retry then finds it among `samples` and does not repeat it.
 */
async function exportEntries(
  context: SyncContext,
  entryIds: Set<string>,
  samples: HealthWeightSample[],
): Promise<void> {
  const { database, health } = context;
  const entries = listUnexportedEntries(database)
    .filter(({ id }) => entryIds.has(id))
    .map(toMeasurement);
  const entriesToWrite = removeDuplicates(entries, samples);
  const idsToWrite = new Set(entriesToWrite.map(({ id }) => id));
  const duplicateIds = entries.map(({ id }) => id).filter((id) => !idsToWrite.has(id));
  recordExports(database, duplicateIds);

  const errors: unknown[] = [];
  for (const { id, measuredAt, kg } of entriesToWrite) {
    if (!canContinue(context)) break;
    try {
      await health.saveWeight({ measuredAt, kg });
      recordExports(database, [id]);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    const message = `${errors.length} of ${entriesToWrite.length} Health writes failed`;
    throw new Error(message, { cause: errors[0] });
  }
}

/** Runs one two-way sync. Calls must not overlap. Rejects when a Health call fails. */
export async function syncWeights(
  context: SyncContext,
  { readsAllSamples }: SyncOptions,
): Promise<SyncOutcome> {
  const { database, health } = context;
  if (!canContinue(context)) return 'interrupted';
  if (!(await health.hasPermission())) {
    updateSettings(database, { healthSyncOn: false });
    return 'permissionDenied';
  }

  const startedAt = toRecordedDateTime(new Date());
  const lastSync = readsAllSamples ? null : readSettings(database).lastHealthSync;
  // An entry that is saved during the read waits for the next sync, which follows its Undo.
  const unexportedEntries = listUnexportedEntries(database);
  const samples = await health.listWeights(getReadStart(lastSync, unexportedEntries));
  if (!canContinue(context)) return 'interrupted';

  importSamples(context, samples);
  await exportEntries(context, new Set(unexportedEntries.map(({ id }) => id)), samples);
  if (!canContinue(context)) return 'interrupted';

  updateSettings(database, { lastHealthSync: startedAt });
  return 'synced';
}
