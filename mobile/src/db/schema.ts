import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import type { TemplateKey } from '@/core/compoundTemplates';
import {
  INTERVAL_DAYS_RANGE,
  ROTATION_DAYS_RANGE,
  SCORE_RANGE,
  WEIGHT_KG_RANGE,
} from '@/core/limits';
import {
  CHECK_IN_METRICS,
  COMPOUND_CATEGORIES,
  DOSE_STATUSES,
  DOSE_UNITS,
  SCHEDULE_TYPES,
  WEIGHT_SOURCES,
  WEIGHT_UNITS,
} from '@/core/model';
import { SITE_ZONES, type SiteZone } from '@/core/siteZones';

function defineFlag(name: string) {
  return integer(name, { mode: 'boolean' }).notNull();
}

function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} IN (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}

function isWithin(column: SQLiteColumn, { min, max }: { min: number; max: number }): SQL {
  return sql`${column} BETWEEN ${sql.raw(`${min} AND ${max}`)}`;
}

export const compounds = sqliteTable(
  'compounds',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    category: text('category', { enum: COMPOUND_CATEGORIES }).notNull(),
    unit: text('unit', { enum: DOSE_UNITS }).notNull(),
    templateKey: text('template_key').$type<TemplateKey>(),
    notes: text('notes').notNull(),
    rotationZones: text('rotation_zones', { mode: 'json' }).$type<SiteZone[]>().notNull(),
    archived: defineFlag('archived'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    check('compounds_name', sql`${table.name} <> ''`),
    check('compounds_category', isOneOf(table.category, COMPOUND_CATEGORIES)),
    check('compounds_unit', isOneOf(table.unit, DOSE_UNITS)),
  ],
);

export const vials = sqliteTable(
  'vials',
  {
    id: text('id').primaryKey(),
    compoundId: text('compound_id')
      .notNull()
      .references(() => compounds.id, { onDelete: 'cascade' }),
    contentMg: real('content_mg'),
    contentIu: real('content_iu'),
    diluentMl: real('diluent_ml'),
    isPremixed: defineFlag('is_premixed'),
    openedOn: text('opened_on').notNull(),
    finished: defineFlag('finished'),
  },
  (table) => [
    index('vials_by_compound').on(table.compoundId, table.finished, table.openedOn),
    check('vials_one_content', sql`(${table.contentMg} IS NULL) <> (${table.contentIu} IS NULL)`),
    check('vials_content', sql`coalesce(${table.contentMg}, ${table.contentIu}) > 0`),
    check('vials_diluent', sql`${table.diluentMl} > 0`),
  ],
);

export const schedules = sqliteTable(
  'schedules',
  {
    id: text('id').primaryKey(),
    compoundId: text('compound_id')
      .notNull()
      .references(() => compounds.id, { onDelete: 'cascade' }),
    type: text('type', { enum: SCHEDULE_TYPES }).notNull(),
    weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
    intervalDays: integer('interval_days'),
    timeOfDay: text('time_of_day').notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date'),
    trackingStartDate: text('tracking_start_date').notNull(),
    amount: real('amount').notNull(),
    remindersOn: defineFlag('reminders_on'),
    active: defineFlag('active'),
  },
  (table) => [
    index('schedules_by_compound').on(table.compoundId),
    check('schedules_type', isOneOf(table.type, SCHEDULE_TYPES)),
    check('schedules_weekdays', sql`${table.type} <> 'weekly' OR ${table.weekdays} <> '[]'`),
    check(
      'schedules_has_interval',
      sql`${table.type} <> 'everyN' OR ${table.intervalDays} NOT NULL`,
    ),
    check('schedules_interval', isWithin(table.intervalDays, INTERVAL_DAYS_RANGE)),
    check('schedules_end_date', sql`${table.endDate} >= ${table.startDate}`),
    check('schedules_amount', sql`${table.amount} > 0`),
  ],
);

export const titrationSteps = sqliteTable(
  'titration_steps',
  {
    id: text('id').primaryKey(),
    scheduleId: text('schedule_id')
      .notNull()
      .references(() => schedules.id, { onDelete: 'cascade' }),
    fromDate: text('from_date').notNull(),
    amount: real('amount').notNull(),
  },
  (table) => [
    uniqueIndex('titration_steps_by_schedule').on(table.scheduleId, table.fromDate),
    check('titration_steps_amount', sql`${table.amount} > 0`),
  ],
);

export const doseLogs = sqliteTable(
  'dose_logs',
  {
    id: text('id').primaryKey(),
    compoundId: text('compound_id')
      .notNull()
      .references(() => compounds.id),
    vialId: text('vial_id').references(() => vials.id, { onDelete: 'set null' }),
    scheduleId: text('schedule_id').references(() => schedules.id, { onDelete: 'set null' }),
    scheduledDate: text('scheduled_date'),
    amount: real('amount').notNull(),
    unit: text('unit', { enum: DOSE_UNITS }).notNull(),
    takenAt: text('taken_at').notNull(),
    siteZone: text('site_zone', { enum: SITE_ZONES }),
    note: text('note').notNull(),
    status: text('status', { enum: DOSE_STATUSES }).notNull(),
  },
  (table) => [
    uniqueIndex('dose_logs_by_occurrence').on(table.scheduleId, table.scheduledDate),
    index('dose_logs_by_time').on(table.takenAt, table.id),
    index('dose_logs_by_compound').on(table.compoundId, table.takenAt, table.id),
    index('dose_logs_by_zone').on(table.siteZone, table.takenAt),
    index('dose_logs_by_vial').on(table.vialId),
    check(
      'dose_logs_occurrence',
      sql`${table.scheduleId} IS NULL OR ${table.scheduledDate} NOT NULL`,
    ),
    check('dose_logs_amount', sql`${table.amount} > 0`),
    check('dose_logs_unit', isOneOf(table.unit, DOSE_UNITS)),
    check('dose_logs_site_zone', isOneOf(table.siteZone, SITE_ZONES)),
    check('dose_logs_status', isOneOf(table.status, DOSE_STATUSES)),
  ],
);

export const checkIns = sqliteTable(
  'check_ins',
  {
    id: text('id').primaryKey(),
    day: text('day').notNull().unique(),
    energy: integer('energy').notNull(),
    mood: integer('mood').notNull(),
    sleep: integer('sleep').notNull(),
    libido: integer('libido').notNull(),
    morningErection: integer('morning_erection'),
    note: text('note').notNull(),
  },
  (table) =>
    CHECK_IN_METRICS.map((metric) =>
      check(`check_ins_${table[metric].name}`, isWithin(table[metric], SCORE_RANGE)),
    ),
);

export const weightEntries = sqliteTable(
  'weight_entries',
  {
    id: text('id').primaryKey(),
    measuredAt: text('measured_at').notNull(),
    kg: real('kg').notNull(),
    source: text('source', { enum: WEIGHT_SOURCES }).notNull(),
    healthId: text('health_id').unique(),
  },
  (table) => [
    index('weight_entries_by_time').on(table.measuredAt, table.id),
    check('weight_entries_kg', isWithin(table.kg, WEIGHT_KG_RANGE)),
    check('weight_entries_source', isOneOf(table.source, WEIGHT_SOURCES)),
  ],
);

/** The Health samples that were imported or skipped as duplicates; none is imported again. */
export const healthImports = sqliteTable('health_imports', {
  id: text('id').primaryKey(),
});

/**
 * The weight entries that Health already has. There is no foreign key, so that undoing an entry's
 * deletion does not export it again.
 */
export const healthExports = sqliteTable('health_exports', {
  id: text('id').primaryKey(),
});

export const labResults = sqliteTable(
  'lab_results',
  {
    id: text('id').primaryKey(),
    marker: text('marker').notNull(),
    value: real('value').notNull(),
    unit: text('unit').notNull(),
    drawnOn: text('drawn_on').notNull(),
    note: text('note').notNull(),
  },
  (table) => [
    index('lab_results_by_date').on(table.drawnOn, table.id),
    index('lab_results_by_marker').on(table.marker, table.drawnOn),
    check('lab_results_marker', sql`${table.marker} <> ''`),
    check('lab_results_value', sql`${table.value} >= 0`),
  ],
);

export const progressPhotos = sqliteTable(
  'progress_photos',
  {
    id: text('id').primaryKey(),
    takenAt: text('taken_at').notNull(),
    filePath: text('file_path').notNull().unique(),
    note: text('note').notNull(),
  },
  (table) => [index('progress_photos_by_time').on(table.takenAt, table.id)],
);

export const insights = sqliteTable(
  'insights',
  {
    id: text('id').primaryKey(),
    createdAt: text('created_at').notNull(),
    periodStart: text('period_start').notNull(),
    periodEnd: text('period_end').notNull(),
    language: text('language').notNull(),
    body: text('body').notNull(),
  },
  (table) => [index('insights_by_time').on(table.createdAt, table.id)],
);

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    lockEnabled: defineFlag('lock_enabled'),
    rotationDays: integer('rotation_days').notNull(),
    weightUnit: text('weight_unit', { enum: WEIGHT_UNITS }),
    disclaimerAcceptedAt: text('disclaimer_accepted_at'),
    protocolType: text('protocol_type', { enum: COMPOUND_CATEGORIES }),
    healthSyncOn: defineFlag('health_sync_on'),
    lastHealthSync: text('last_health_sync'),
    aiConsentAt: text('ai_consent_at'),
    isPro: defineFlag('is_pro'),
    proExpiresAt: text('pro_expires_at'),
    showReminderDetails: defineFlag('show_reminder_details'),
    tracksMorningErection: defineFlag('tracks_morning_erection'),
    lastBackupAt: text('last_backup_at'),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_rotation_days', isWithin(table.rotationDays, ROTATION_DAYS_RANGE)),
    check('settings_weight_unit', isOneOf(table.weightUnit, WEIGHT_UNITS)),
    check('settings_protocol_type', isOneOf(table.protocolType, COMPOUND_CATEGORIES)),
  ],
);
