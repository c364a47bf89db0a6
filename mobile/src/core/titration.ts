import { addDays, type LocalDate } from './calendar';
import { findStepOnDate, type AmountStep } from './occurrences';

export interface TitrationStage extends AmountStep {
  /** The stage that applies today, or the first one while the schedule has not started. */
  isCurrent: boolean;
}

export type StepDateError = 'beforeStart' | 'duplicate';

/** Only the date picker's starting point; it says nothing about when an amount should change. */
const DEFAULT_STEP_INTERVAL_DAYS = 28;

/**
 * The starting amount and then each step, by date. The first is left out when a step on the start
 * date replaces it, or when `amount` is `null` because the user has not entered it yet.
 */
export function listTitrationStages(
  { startDate, amount }: { startDate: LocalDate; amount: number | null },
  titrationSteps: readonly AmountStep[],
  today: LocalDate,
): TitrationStage[] {
  const startsWithStep = titrationSteps.some((step) => step.fromDate === startDate);
  const stages = [...titrationSteps];
  if (amount !== null && !startsWithStep) stages.push({ fromDate: startDate, amount });
  stages.sort((a, b) => (a.fromDate < b.fromDate ? -1 : 1));
  const currentStage = findStepOnDate(stages, startDate > today ? startDate : today);
  return stages.map((stage) => ({
    fromDate: stage.fromDate,
    amount: stage.amount,
    isCurrent: stage === currentStage,
  }));
}

export function findStepDateError(
  fromDate: LocalDate,
  startDate: LocalDate,
  otherSteps: readonly Pick<AmountStep, 'fromDate'>[],
): StepDateError | null {
  if (fromDate < startDate) return 'beforeStart';
  return otherSteps.some((step) => step.fromDate === fromDate) ? 'duplicate' : null;
}

/** Four weeks after the latest stage, or `today` when that date has passed. */
export function getDefaultStepDate(
  startDate: LocalDate,
  titrationSteps: readonly Pick<AmountStep, 'fromDate'>[],
  today: LocalDate,
): LocalDate {
  const latestDate = titrationSteps.reduce(
    (date, step) => (step.fromDate > date ? step.fromDate : date),
    startDate,
  );
  const date = addDays(latestDate, DEFAULT_STEP_INTERVAL_DAYS);
  return date < today ? today : date;
}
