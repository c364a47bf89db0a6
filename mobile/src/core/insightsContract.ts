import { z } from 'zod/v3';
import { TEMPLATE_KEYS } from './compoundTemplates';
import { LAB_MARKER_KEYS, LAB_MARKER_UNITS } from './labMarkers';
import { LANGUAGES } from './languages';
import { MAX_AMOUNT, SCORE_RANGE, WEIGHT_KG_RANGE } from './limits';
import { DOSE_UNITS } from './model';

export const INSIGHTS_DAY_COUNT = 90;
/** The app stops waiting after this long, so the proxy must answer sooner. */
export const INSIGHTS_TIMEOUT_MILLISECONDS = 30_000;
/** Successful generations per install token and UTC day. */
export const INSIGHTS_DAILY_LIMIT = 5;
/** The most entries of each series in one request. The app sends the newest. */
export const INSIGHTS_ENTRY_LIMITS = { doses: 3_000, weights: 1_000, labs: 500 } as const;
/** The least data in which the proxy can find something. */
export const INSIGHTS_MINIMUMS = { checkInCount: 14, weightCount: 3, weightSpanDays: 7 } as const;

const LISTED_LAB_UNITS: string[] = Object.values(LAB_MARKER_UNITS).flat();

/** Stands for a name that the user typed, which never leaves the phone. */
const CUSTOM_KEY_PATTERN = /^custom[1-9]\d{0,3}$/;

function defineKey(listedKeys: string[]) {
  return z
    .string()
    .refine(
      (key) => listedKeys.includes(key) || CUSTOM_KEY_PATTERN.test(key),
      'Expected a listed key, or custom1, custom2 and so on',
    );
}

const dayOffset = z
  .number()
  .int()
  .min(1 - INSIGHTS_DAY_COUNT)
  .max(0);
const score = z.number().int().min(SCORE_RANGE.min).max(SCORE_RANGE.max);

const dose = z.strictObject({
  dayOffset,
  compound: defineKey(TEMPLATE_KEYS),
  amount: z.number().positive().max(MAX_AMOUNT),
  unit: z.enum(DOSE_UNITS),
});

const checkIn = z.strictObject({
  dayOffset,
  energy: score,
  mood: score,
  sleep: score,
  libido: score,
  morningErection: score.nullable(),
});

const weight = z.strictObject({
  dayOffset,
  kg: z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max),
});

const lab = z.strictObject({
  dayOffset,
  marker: defineKey(LAB_MARKER_KEYS),
  value: z.number().min(0).max(MAX_AMOUNT),
  /** `null` in place of a unit that the user typed. */
  unit: z
    .string()
    .refine((unit) => LISTED_LAB_UNITS.includes(unit), 'Expected a listed lab unit or null')
    .nullable(),
});

/** Checks the length first, so that an oversized array is refused without reading its entries. */
function defineSeries<Entry extends z.ZodTypeAny>(entry: Entry, maxLength: number) {
  return z.array(z.unknown()).max(maxLength).pipe(z.array(entry));
}

/** The body of `POST /insights`. The app and the proxy both use this schema. */
export const insightsRequestSchema = z.strictObject({
  installToken: z.string().regex(/^[\w-]{16,128}$/),
  language: z.enum(LANGUAGES),
  doses: defineSeries(dose, INSIGHTS_ENTRY_LIMITS.doses),
  checkIns: defineSeries(checkIn, INSIGHTS_DAY_COUNT).refine(
    (checkIns) => new Set(checkIns.map((entry) => entry.dayOffset)).size === checkIns.length,
    'Expected at most one check-in per dayOffset',
  ),
  weights: defineSeries(weight, INSIGHTS_ENTRY_LIMITS.weights),
  labs: defineSeries(lab, INSIGHTS_ENTRY_LIMITS.labs),
});

export const insightsResponseSchema = z.object({
  body: z.string().trim().min(1),
  periodStart: z.string().date(),
  periodEnd: z.string().date(),
});

/** The body of the one 429 that means the install's daily limit, not a busy proxy. */
export const dailyLimitErrorSchema = z.object({ error: z.literal('dailyLimit') });

export type InsightsRequest = z.infer<typeof insightsRequestSchema>;
export type InsightsResponse = z.infer<typeof insightsResponseSchema>;
export type InsightsSeries = Pick<InsightsRequest, 'doses' | 'checkIns' | 'weights' | 'labs'>;
export type InsightsDose = InsightsSeries['doses'][number];
export type InsightsCheckIn = InsightsSeries['checkIns'][number];
export type InsightsWeight = InsightsSeries['weights'][number];
export type InsightsLab = InsightsSeries['labs'][number];
