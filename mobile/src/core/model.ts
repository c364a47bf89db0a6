import type { LocalDate, RecordedDateTime, TimeOfDay } from './calendar';
import type { TemplateKey } from './compoundTemplates';
import type { SiteZone } from './siteZones';

export const COMPOUND_CATEGORIES = ['glp1', 'trt', 'hrt', 'peptide', 'other'] as const;
export const DOSE_UNITS = ['mg', 'mcg', 'iu', 'ml'] as const;
export const SCHEDULE_TYPES = ['daily', 'weekly', 'everyN'] as const;
export const DOSE_STATUSES = ['taken', 'skipped'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const WEIGHT_SOURCES = ['manual', 'health'] as const;
export const CHECK_IN_METRICS = ['energy', 'mood', 'sleep', 'libido', 'morningErection'] as const;

export type CompoundCategory = (typeof COMPOUND_CATEGORIES)[number];
export type DoseUnit = (typeof DOSE_UNITS)[number];
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];
export type DoseStatus = (typeof DOSE_STATUSES)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type WeightSource = (typeof WEIGHT_SOURCES)[number];
export type CheckInMetric = (typeof CHECK_IN_METRICS)[number];

export interface Compound {
  id: string;
  name: string;
  category: CompoundCategory;
  unit: DoseUnit;
  templateKey: TemplateKey | null;
  notes: string;
  /** Empty when the compound is not injected. */
  rotationZones: SiteZone[];
  archived: boolean;
  createdAt: RecordedDateTime;
}

export interface Vial {
  id: string;
  compoundId: string;
  /** Exactly one of `contentMg` and `contentIu` is set. */
  contentMg: number | null;
  contentIu: number | null;
  diluentMl: number | null;
  isPremixed: boolean;
  openedOn: LocalDate;
  finished: boolean;
}

export interface Schedule {
  id: string;
  compoundId: string;
  type: ScheduleType;
  /** 0 (Sunday) to 6. Used by `weekly` only. */
  weekdays: number[];
  /** Used by `everyN` only. */
  intervalDays: number | null;
  timeOfDay: TimeOfDay;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** No occurrence before this date is overdue, missed or counted. */
  trackingStartDate: LocalDate;
  /** In the compound's unit. */
  amount: number;
  remindersOn: boolean;
  active: boolean;
}

export interface TitrationStep {
  id: string;
  scheduleId: string;
  fromDate: LocalDate;
  amount: number;
}

export interface DoseLog {
  id: string;
  compoundId: string;
  vialId: string | null;
  scheduleId: string | null;
  /** With `scheduleId`, identifies the occurrence that this log clears. */
  scheduledDate: LocalDate | null;
  amount: number;
  unit: DoseUnit;
  takenAt: RecordedDateTime;
  siteZone: SiteZone | null;
  note: string;
  status: DoseStatus;
}

export interface CheckIn {
  id: string;
  day: LocalDate;
  energy: number;
  mood: number;
  sleep: number;
  libido: number;
  morningErection: number | null;
  note: string;
}

export interface WeightEntry {
  id: string;
  measuredAt: RecordedDateTime;
  /** Unrounded, so that a value typed in pounds converts back unchanged. */
  kg: number;
  source: WeightSource;
  healthId: string | null;
}

export interface LabResult {
  id: string;
  /** A listed marker's key, or free text. */
  marker: string;
  value: number;
  unit: string;
  drawnOn: LocalDate;
  note: string;
}

export interface ProgressPhoto {
  id: string;
  takenAt: RecordedDateTime;
  /** Relative to the photo directory, because the iOS container path changes across updates. */
  filePath: string;
  note: string;
}

export interface Insight {
  id: string;
  createdAt: RecordedDateTime;
  periodStart: LocalDate;
  periodEnd: LocalDate;
  language: string;
  body: string;
}

export interface Settings {
  lockEnabled: boolean;
  rotationDays: number;
  /** `null` follows the device's region. */
  weightUnit: WeightUnit | null;
  disclaimerAcceptedAt: RecordedDateTime | null;
  /** The first-launch choice, which preselects templates: `other` for Skip, `null` until made. */
  protocolType: CompoundCategory | null;
  healthSyncOn: boolean;
  lastHealthSync: RecordedDateTime | null;
  aiConsentAt: RecordedDateTime | null;
  isPro: boolean;
  proExpiresAt: RecordedDateTime | null;
  showReminderDetails: boolean;
  tracksMorningErection: boolean;
  lastBackupAt: RecordedDateTime | null;
}
