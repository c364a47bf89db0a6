import { toLocalDate } from '@/core/calendar';
import { generateTables } from '../benchmark/generateTables';
import { HOT_PATHS } from '../benchmark/hotPaths';
import { createObservedDatabase } from '../testing/createObservedDatabase';
import { createLogbookServices } from '../testing/logbookSamples';
import { fillLogbook } from '../testing/fillLogbook';

const DAY_COUNT = 120;
const SEED = 1;

/** A step of a query plan that reads a table which grows with the history. */
const HISTORY_ACCESS =
  /^(SCAN|SEARCH) (dose_logs|check_ins|weight_entries|lab_results|progress_photos|vials)\b/;
/** An index constraint that selects a few rows, or a period that has a start. */
const BOUNDED_CONSTRAINT = /\b(id|rowid|day|vial_id|scheduled_date|finished)=\?|>\?/;

let observed;
let logbook;

beforeAll(async () => {
  const now = new Date();
  const today = toLocalDate(now);
  const tables = generateTables(DAY_COUNT, today, SEED);
  observed = await createObservedDatabase();
  const { database } = observed;
  fillLogbook(database, tables, { protocolType: 'trt' });
  logbook = {
    ...(await createLogbookServices()),
    database,
    tables,
    dayCount: DAY_COUNT,
    now,
    today,
  };
});

/** An index walk without a bound is a scan too, unless it is in result order and stops early. */
function listHistoryScans(source, params = []) {
  const steps = observed.connection.prepare(`EXPLAIN QUERY PLAN ${source}`).all(...params);
  const sortingParents = steps
    .filter(({ detail }) => detail === 'USE TEMP B-TREE FOR ORDER BY')
    .map(({ parent }) => parent);
  const stopsEarly = ({ detail, parent }) =>
    /\b(limit|exists)\b/i.test(source) &&
    detail.includes('INDEX') &&
    !sortingParents.includes(parent);
  return steps
    .filter(({ detail }) => HISTORY_ACCESS.test(detail) && !BOUNDED_CONSTRAINT.test(detail))
    .filter((step) => !stopsEarly(step))
    .map(({ detail }) => `${detail} in: ${source}`);
}

test.each(HOT_PATHS)('$name scans no history table', async ({ run }) => {
  const statements = [];
  observed.onStatement = (source, params) => statements.push({ source, params });
  await run(logbook, async () => {});
  observed.onStatement = null;

  expect(statements.length).toBeGreaterThan(0);
  expect(statements.flatMap(({ source, params }) => listHistoryScans(source, params))).toEqual([]);
});

test.each([
  `SELECT * FROM dose_logs WHERE note = '' LIMIT 1`,
  `SELECT * FROM dose_logs ORDER BY taken_at`,
  `SELECT * FROM dose_logs WHERE compound_id = 'a'`,
  `SELECT * FROM dose_logs WHERE taken_at < '2027'`,
  `SELECT * FROM dose_logs WHERE compound_id = 'a' ORDER BY amount LIMIT 1`,
])('the check reports %s', (source) => {
  expect(listHistoryScans(source)).toHaveLength(1);
});
