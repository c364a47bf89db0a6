import type { LocalDate } from './calendar';
import type { Schedule } from './model';

export type ScheduleStatus = 'running' | 'paused' | 'ended';

/** A schedule that has not started yet is running: its doses are planned and reminded. */
export function getScheduleStatus(
  { active, endDate }: Pick<Schedule, 'active' | 'endDate'>,
  today: LocalDate,
): ScheduleStatus {
  if (endDate !== null && endDate < today) return 'ended';
  return active ? 'running' : 'paused';
}
