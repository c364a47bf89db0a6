import { z } from 'zod/v3';
import type { LocalDate } from '@/core/calendar';
import { parseDecimalInput } from '@/core/decimalInput';
import { INTERVAL_DAYS_RANGE } from '@/core/limits';
import { SCHEDULE_TYPES, type Compound, type Schedule } from '@/core/model';
import type { AmountStep, Recurrence } from '@/core/occurrences';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import { findStepDateError } from '@/core/titration';
import { createAmountSchema } from '@/features/common/forms/fieldSchemas';
import type { I18n } from '@/i18n/createI18n';

type RecurrenceInput = Omit<Recurrence, 'intervalDays'> & { intervalDays: string };

/** What the fields hold. Numbers are the text as typed. */
export interface ScheduleInput extends RecurrenceInput, Pick<Schedule, 'remindersOn'> {
  amount: string;
  steps: { fromDate: LocalDate; amount: string }[];
  isPaused: boolean;
}

export interface ScheduleValues extends Recurrence, Pick<Schedule, 'amount' | 'remindersOn'> {
  steps: AmountStep[];
  isPaused: boolean;
}

type Schema<Input, Output> = z.ZodType<Output, z.ZodTypeDef, Input>;

const DEFAULT_TIME = '08:00';

/** Never holds an amount or a weekday, which only the user can know. */
export function getNewScheduleInput({ category }: Compound, today: LocalDate): ScheduleInput {
  return {
    type: category === 'glp1' || category === 'trt' ? 'weekly' : 'daily',
    weekdays: [],
    intervalDays: '',
    timeOfDay: DEFAULT_TIME,
    startDate: today,
    endDate: null,
    amount: '',
    steps: [],
    remindersOn: true,
    isPaused: false,
  };
}

export function getScheduleInput(
  { formatInput }: I18n,
  { schedule, titrationSteps }: ScheduleDetails,
): ScheduleInput {
  const { type, weekdays, intervalDays, timeOfDay, startDate, endDate, remindersOn } = schedule;
  return {
    type,
    weekdays,
    intervalDays: intervalDays === null ? '' : formatInput(intervalDays),
    timeOfDay,
    startDate,
    endDate,
    amount: formatInput(schedule.amount),
    steps: titrationSteps.map(({ fromDate, amount }) => ({
      fromDate,
      amount: formatInput(amount),
    })),
    remindersOn,
    isPaused: !schedule.active,
  };
}

/** The three parts are independent, so that an empty amount does not hide an error in a date. */
export function createScheduleSchema(i18n: I18n): Schema<ScheduleInput, ScheduleValues> {
  const amountSchema = createAmountSchema(i18n);
  const otherFieldsSchema = z.object({
    amount: amountSchema,
    steps: z.array(z.object({ fromDate: z.string(), amount: amountSchema })),
    remindersOn: z.boolean(),
    isPaused: z.boolean(),
  });
  return createRecurrenceSchema(i18n).and(createStepDatesSchema(i18n)).and(otherFieldsSchema);
}

/** The parts of an unfinished form that are valid, for the ramp and the preview. */
export function parseValidParts(
  i18n: I18n,
  input: ScheduleInput,
): { recurrence: Recurrence | null; amount: number | null; steps: AmountStep[] } {
  const amountSchema = createAmountSchema(i18n);
  const steps = input.steps.flatMap(({ fromDate, amount }, index) => {
    const parsedAmount = amountSchema.safeParse(amount);
    const dateError = findStepDateError(fromDate, input.startDate, input.steps.slice(0, index));
    return parsedAmount.success && dateError === null
      ? { fromDate, amount: parsedAmount.data }
      : [];
  });
  return {
    recurrence: createRecurrenceSchema(i18n).safeParse(input).data ?? null,
    amount: amountSchema.safeParse(input.amount).data ?? null,
    steps,
  };
}

/** Validates and keeps only the day fields that the chosen type uses. */
function createRecurrenceSchema(i18n: I18n): Schema<RecurrenceInput, Recurrence> {
  const { t } = i18n;
  return z
    .object({
      type: z.enum(SCHEDULE_TYPES),
      weekdays: z.array(z.number()),
      intervalDays: z.string(),
      timeOfDay: z.string(),
      startDate: z.string(),
      endDate: z.string().nullable(),
    })
    .transform((input) => ({
      ...input,
      weekdays: input.type === 'weekly' ? input.weekdays : [],
      intervalDays: input.type === 'everyN' ? parseIntervalDays(i18n, input.intervalDays) : null,
    }))
    .refine(({ type, weekdays }) => type !== 'weekly' || weekdays.length > 0, {
      path: ['weekdays'],
      message: t('schedules.errors.noWeekday'),
    })
    .refine(({ type, intervalDays }) => type !== 'everyN' || intervalDays !== null, {
      path: ['intervalDays'],
      message: t('schedules.errors.intervalDays', INTERVAL_DAYS_RANGE),
    })
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      message: t('schedules.errors.endBeforeStart'),
    });
}

function createStepDatesSchema({ t }: I18n) {
  return z
    .object({ startDate: z.string(), steps: z.array(z.object({ fromDate: z.string() })) })
    .superRefine(({ startDate, steps }, context) => {
      steps.forEach(({ fromDate }, index) => {
        const error = findStepDateError(fromDate, startDate, steps.slice(0, index));
        if (error === null) return;
        const path = ['steps', index, 'fromDate'];
        context.addIssue({ code: 'custom', path, message: t(`schedules.errors.${error}`) });
      });
    });
}

function parseIntervalDays({ decimalSeparator }: I18n, text: string): number | null {
  const result = parseDecimalInput(text, decimalSeparator);
  if ('error' in result || !Number.isInteger(result.value)) return null;
  const { min, max } = INTERVAL_DAYS_RANGE;
  return result.value >= min && result.value <= max ? result.value : null;
}
