import { toLocalDate, toRecordedDateTime } from '@/core/calendar';
import { runTransaction, type Database } from '@/db/database';
import { deleteLogbookRows } from '@/db/deleteLogbook';
import { insertRows } from '@/db/rows';
import * as schema from '@/db/schema';
import { updateSettings } from '@/db/settings';
import { generateLogbook, type SampleLogbook } from './generateLogbook';
import { SAMPLE_PROTOCOLS } from './sampleProtocols';

export const SAMPLE_SCENARIOS = ['empty', 'glp1', 'trt', 'hrt', 'peptides', 'tenYears'] as const;

export type SampleScenario = (typeof SAMPLE_SCENARIOS)[number];

/**
 * Replaces the logbook's rows with a scenario and marks first launch as done. The entitlement and
 * the lock are kept. `dayCount` overrides the length of the scenario's history.
 */
export function loadSampleData(
  database: Database,
  scenario: SampleScenario,
  now: Date,
  { dayCount }: { dayCount?: number } = {},
): void {
  const protocol = scenario === 'empty' ? null : SAMPLE_PROTOCOLS[scenario];
  runTransaction(database, (transaction) => {
    deleteLogbookRows(transaction);
    if (protocol !== null) {
      const sizedProtocol = { ...protocol, dayCount: dayCount ?? protocol.dayCount };
      insertLogbook(transaction, generateLogbook(sizedProtocol, toLocalDate(now)));
    }
    updateSettings(transaction, {
      disclaimerAcceptedAt: toRecordedDateTime(now),
      protocolType: protocol?.protocolType ?? 'other',
      tracksMorningErection: scenario !== 'hrt',
    });
  });
}

function insertLogbook(database: Database, logbook: SampleLogbook): void {
  insertRows(database, schema.compounds, logbook.compounds);
  insertRows(database, schema.vials, logbook.vials);
  insertRows(database, schema.schedules, logbook.schedules);
  insertRows(database, schema.titrationSteps, logbook.titrationSteps);
  insertRows(database, schema.doseLogs, logbook.doseLogs);
  insertRows(database, schema.checkIns, logbook.checkIns);
  insertRows(database, schema.weightEntries, logbook.weightEntries);
  insertRows(database, schema.labResults, logbook.labResults);
}
