import fc from 'fast-check';
import { addDays, fromEpochDay } from '@/core/calendar';
import { TEMPLATE_KEYS } from '@/core/compoundTemplates';
import { MAX_AMOUNT, WEIGHT_KG_RANGE } from '@/core/limits';
import type { LogbookTables } from '@/core/logbook';
import {
  COMPOUND_CATEGORIES,
  DOSE_STATUSES,
  DOSE_UNITS,
  SCHEDULE_TYPES,
  WEIGHT_SOURCES,
} from '@/core/model';
import { SITE_ZONES } from '@/core/siteZones';

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.constantFrom('', '=1+1', 'a,"b"\r\nc', '\\u0041', "'); DROP TABLE compounds;--", '注射 💉'),
);
const name = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });
const amount = fc.double({ min: 1e-9, max: MAX_AMOUNT, noNaN: true });
const score = fc.integer({ min: 1, max: 5 });
const date = fc.integer({ min: 0, max: 60_000 }).map(fromEpochDay);
const dateTime = fc
  .tuple(date, fc.constantFrom('00:00:00Z', '23:59:59+14:00', '08:30:00-03:30'))
  .map((parts) => parts.join('T'));

function pickOne<Value>(values: readonly Value[]): fc.Arbitrary<Value> {
  return fc.constantFrom(...values);
}

function pickId(rows: { id: string }[]): fc.Arbitrary<string | null> {
  return pickOne([null, ...rows.map(({ id }) => id)]);
}

/** Gives each row an id, and the fields of `getUniqueFields`, from its index. */
function generateRows<Fields extends object, UniqueFields extends object>(
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
  getUniqueFields: (index: number) => UniqueFields,
  { minLength = 0, maxLength = 4 } = {},
): fc.Arbitrary<(Fields & UniqueFields & { id: string })[]> {
  return fc
    .array(fc.record<Fields>(fields), { minLength, maxLength, size: 'max' })
    .map((rows) =>
      rows.map((row, index) => ({ ...row, ...getUniqueFields(index), id: `id-${index}` })),
    );
}

const getNoFields = (): object => ({});
const getUniqueDate = (index: number): string => addDays('2024-02-27', index);
const compoundId = pickOne(['id-0', 'id-1']);

const parentTables = fc.record({
  compounds: generateRows(
    {
      name,
      category: pickOne(COMPOUND_CATEGORIES),
      unit: pickOne(DOSE_UNITS),
      templateKey: fc.option(pickOne(TEMPLATE_KEYS)),
      notes: text,
      rotationZones: fc.subarray([...SITE_ZONES]),
      archived: fc.boolean(),
      createdAt: dateTime,
    },
    getNoFields,
    { minLength: 2 },
  ),
  vials: generateRows(
    {
      compoundId,
      diluentMl: fc.option(amount),
      isPremixed: fc.boolean(),
      openedOn: date,
      finished: fc.boolean(),
    },
    (index) =>
      index % 2 === 0
        ? { contentMg: MAX_AMOUNT, contentIu: null }
        : { contentMg: null, contentIu: 5_000 },
  ),
  schedules: generateRows(
    {
      compoundId,
      type: pickOne(SCHEDULE_TYPES),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      intervalDays: fc.integer({ min: 1, max: 60 }),
      timeOfDay: pickOne(['00:00', '08:30', '23:59']),
      startDate: date,
      endDate: pickOne([null, '2200-01-01']),
      trackingStartDate: date,
      amount,
      remindersOn: fc.boolean(),
      active: fc.boolean(),
    },
    getNoFields,
    { minLength: 1 },
  ),
});

/** Any logbook that satisfies the schema's keys and checks. */
export const logbookTablesArbitrary: fc.Arbitrary<LogbookTables> = parentTables.chain((parents) =>
  fc
    .record({
      titrationSteps: generateRows({ amount }, (index) => ({
        scheduleId: 'id-0',
        fromDate: getUniqueDate(index),
      })),
      doseLogs: generateRows(
        {
          compoundId,
          vialId: pickId(parents.vials),
          scheduleId: pickId(parents.schedules),
          amount,
          unit: pickOne(DOSE_UNITS),
          takenAt: dateTime,
          siteZone: fc.option(pickOne(SITE_ZONES)),
          note: text,
          status: pickOne(DOSE_STATUSES),
        },
        (index) => ({ scheduledDate: getUniqueDate(index) }),
        { maxLength: 130 },
      ),
      checkIns: generateRows(
        {
          energy: score,
          mood: score,
          sleep: score,
          libido: score,
          morningErection: fc.option(score),
          note: text,
        },
        (index) => ({ day: getUniqueDate(index) }),
      ),
      weightEntries: generateRows(
        {
          measuredAt: dateTime,
          kg: fc.double({ ...WEIGHT_KG_RANGE, noNaN: true }),
          source: pickOne(WEIGHT_SOURCES),
        },
        (index) => ({ healthId: index === 0 ? 'sample' : null }),
      ),
      healthImports: generateRows({}, getNoFields),
      healthExports: generateRows({}, getNoFields),
      labResults: generateRows(
        { marker: name, value: amount, unit: text, drawnOn: date, note: text },
        getNoFields,
      ),
      progressPhotos: generateRows({ takenAt: dateTime, note: text }, (index) => ({
        filePath: `photo-${index}.jpg`,
      })),
      insights: generateRows(
        { createdAt: dateTime, periodStart: date, periodEnd: date, language: name, body: text },
        getNoFields,
      ),
    })
    .map((children) => ({ ...parents, ...children })),
);
