import { z } from 'zod/v3';
import { TEMPLATE_KEYS } from './compoundTemplates';
import {
  INTERVAL_DAYS_RANGE,
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  SCORE_RANGE,
  WEIGHT_KG_RANGE,
} from './limits';
import {
  COMPOUND_CATEGORIES,
  DOSE_STATUSES,
  DOSE_UNITS,
  SCHEDULE_TYPES,
  WEIGHT_SOURCES,
  type Settings,
} from './model';
import { SITE_ZONES } from './siteZones';

const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const DATE_TIME_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?(Z|[+-][01]\d:[0-5]\d)$/;
/** One path segment that does not start with a dot. */
const FILE_NAME_PATTERN = /^\w[\w.-]{0,127}$/;
const SHORTEST_MONTH_LAST_DAY = '28';

export function defineIntegerRange({ min, max }: { min: number; max: number }): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

const localDate = z.string().date();

/** `z.string().datetime()` compiles a pattern for each value, which is too slow for a logbook. */
export const recordedDateTimeSchema = z
  .string()
  .regex(DATE_TIME_PATTERN)
  .refine(
    (value) =>
      value.slice(8, 10) <= SHORTEST_MONTH_LAST_DAY ||
      localDate.safeParse(value.slice(0, 10)).success,
  );

const id = z.string().min(1);
const name = z.string().min(1).max(MAX_NAME_LENGTH);
const note = z.string().max(MAX_NOTE_LENGTH);
const amount = z.number().positive().max(MAX_AMOUNT);
const score = defineIntegerRange(SCORE_RANGE);

/** The rows that the app can store. A table comes after the tables that it refers to. */
export const ROW_SCHEMAS = {
  compounds: z.object({
    id,
    name,
    category: z.enum(COMPOUND_CATEGORIES),
    unit: z.enum(DOSE_UNITS),
    templateKey: z.enum(TEMPLATE_KEYS).nullable(),
    notes: note,
    rotationZones: z.array(z.enum(SITE_ZONES)).max(SITE_ZONES.length),
    archived: z.boolean(),
    createdAt: recordedDateTimeSchema,
  }),
  vials: z
    .object({
      id,
      compoundId: id,
      contentMg: amount.nullable(),
      contentIu: amount.nullable(),
      diluentMl: amount.nullable(),
      isPremixed: z.boolean(),
      openedOn: localDate,
      finished: z.boolean(),
    })
    .refine((vial) => (vial.contentMg === null) !== (vial.contentIu === null), {
      path: ['contentMg'],
    }),
  schedules: z
    .object({
      id,
      compoundId: id,
      type: z.enum(SCHEDULE_TYPES),
      weekdays: z.array(defineIntegerRange({ min: 0, max: 6 })).max(7),
      intervalDays: defineIntegerRange(INTERVAL_DAYS_RANGE).nullable(),
      timeOfDay: z.string().regex(TIME_OF_DAY_PATTERN),
      startDate: localDate,
      endDate: localDate.nullable(),
      trackingStartDate: localDate,
      amount,
      remindersOn: z.boolean(),
      active: z.boolean(),
    })
    .refine(({ type, weekdays }) => type !== 'weekly' || weekdays.length > 0, {
      path: ['weekdays'],
    })
    .refine(({ type, intervalDays }) => type !== 'everyN' || intervalDays !== null, {
      path: ['intervalDays'],
    })
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
    }),
  titrationSteps: z.object({ id, scheduleId: id, fromDate: localDate, amount }),
  doseLogs: z
    .object({
      id,
      compoundId: id,
      vialId: id.nullable(),
      scheduleId: id.nullable(),
      scheduledDate: localDate.nullable(),
      amount,
      unit: z.enum(DOSE_UNITS),
      takenAt: recordedDateTimeSchema,
      siteZone: z.enum(SITE_ZONES).nullable(),
      note,
      status: z.enum(DOSE_STATUSES),
    })
    .refine((doseLog) => doseLog.scheduleId === null || doseLog.scheduledDate !== null, {
      path: ['scheduledDate'],
    }),
  checkIns: z.object({
    id,
    day: localDate,
    energy: score,
    mood: score,
    sleep: score,
    libido: score,
    morningErection: score.nullable(),
    note,
  }),
  weightEntries: z.object({
    id,
    measuredAt: recordedDateTimeSchema,
    kg: z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max),
    source: z.enum(WEIGHT_SOURCES),
    healthId: id.nullable(),
  }),
  healthImports: z.object({ id }),
  healthExports: z.object({ id }),
  labResults: z.object({
    id,
    marker: name,
    value: z.number().min(0).max(MAX_AMOUNT),
    unit: z.string().max(MAX_NAME_LENGTH),
    drawnOn: localDate,
    note,
  }),
  progressPhotos: z.object({
    id,
    takenAt: recordedDateTimeSchema,
    filePath: z.string().regex(FILE_NAME_PATTERN),
    note,
  }),
  insights: z.object({
    id,
    createdAt: recordedDateTimeSchema,
    periodStart: localDate,
    periodEnd: localDate,
    language: name,
    body: z.string(),
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type LogbookRow<Name extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Name]>;
export type LogbookTables = { [Name in TableName]: LogbookRow<Name>[] };
/** A row of any table, for code that treats all tables alike. */
export type UntypedRow = Record<string, unknown>;

/** The whole content of the database. */
export interface Logbook {
  tables: LogbookTables;
  settings: Settings;
}

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** Rows handled between two chances to render. */
export const PAGE_ROW_COUNT = 500;

export function createEmptyTables(): LogbookTables {
  const tables = {} as LogbookTables;
  for (const tableName of TABLE_NAMES) tables[tableName] = [];
  return tables;
}

export function countRows(tables: Record<TableName, unknown[]>): number {
  return TABLE_NAMES.reduce((rowCount, tableName) => rowCount + tables[tableName].length, 0);
}

export function* iteratePages<Row>(rows: Row[]): Generator<Row[]> {
  for (let offset = 0; offset < rows.length; offset += PAGE_ROW_COUNT) {
    yield rows.slice(offset, offset + PAGE_ROW_COUNT);
  }
}
