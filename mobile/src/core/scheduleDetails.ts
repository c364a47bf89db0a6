import type { Compound, Schedule, TitrationStep } from './model';

export interface ScheduleDetails {
  schedule: Schedule;
  /** Ordered by `fromDate`. */
  titrationSteps: TitrationStep[];
  compound: Compound;
}
