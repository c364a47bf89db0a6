import { addDays, getWeekday, type DateRange, type LocalDate } from '@/core/calendar';
import { COMPOUND_TEMPLATES, getDefaultRotationZones } from '@/core/compoundTemplates';
import type { Compound, Schedule } from '@/core/model';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import type { SampleCompound, SampleDays, SampleSchedule } from './sampleCompounds';
import { recordDateTime } from './recordDateTime';

export interface GeneratedSchedule extends ScheduleDetails {
  vial: SampleCompound['vial'];
  missedDate: LocalDate | null;
}

/** The compound's id is its template key; its schedules' ids add `-1`, `-2` and so on. */
export function generateCompound(sample: SampleCompound, createdOn: LocalDate): Compound {
  const { category, unit: templateUnit } = COMPOUND_TEMPLATES[sample.templateKey];
  const unit = sample.unit ?? templateUnit;
  return {
    id: sample.templateKey,
    name: sample.name,
    category,
    unit,
    templateKey: sample.templateKey,
    notes: sample.notes ?? '',
    rotationZones: sample.rotationZones ?? getDefaultRotationZones(category, unit),
    archived: false,
    createdAt: recordDateTime(createdOn, '07:00'),
  };
}

export function generateSchedules(sample: SampleCompound, period: DateRange): GeneratedSchedule[] {
  const compound = generateCompound(sample, period.fromDate);
  return sample.schedules.map((sampleSchedule, index) => {
    const id = `${compound.id}-${index + 1}`;
    const { steps = [], missedDaysAgo } = sampleSchedule;
    return {
      compound,
      schedule: { ...generateScheduleFields(sampleSchedule, period), id, compoundId: compound.id },
      titrationSteps: steps.map(({ daysAfterStart, amount }) => ({
        id: `${id}-step-${daysAfterStart}`,
        scheduleId: id,
        fromDate: addDays(period.fromDate, daysAfterStart),
        amount,
      })),
      vial: sample.vial,
      missedDate: missedDaysAgo === undefined ? null : addDays(period.toDate, -missedDaysAgo),
    };
  });
}

function generateScheduleFields(
  { days, timeOfDay, amount }: SampleSchedule,
  period: DateRange,
): Omit<Schedule, 'id' | 'compoundId'> {
  return {
    type: days.type === 'daily' || days.type === 'everyN' ? days.type : 'weekly',
    weekdays: listWeekdays(days, period.toDate),
    intervalDays: days.type === 'everyN' ? days.intervalDays : null,
    timeOfDay,
    startDate: period.fromDate,
    endDate: null,
    trackingStartDate: period.fromDate,
    amount,
    remindersOn: true,
    active: true,
  };
}

function listWeekdays(days: SampleDays, today: LocalDate): number[] {
  if (days.type === 'fixedWeekdays') return days.weekdays;
  if (days.type !== 'relativeWeekdays') return [];
  return days.offsets.map((offset) => getWeekday(addDays(today, offset))).sort((a, b) => a - b);
}
