// The expected results, by brute force over all stored rows. It shares no code with the app.
import type { LogbookTables } from '@/core/logbook';
import type { DoseLog, Schedule, Vial } from '@/core/model';

export interface ExpectedDose {
  key: string;
  date: string;
  time: number;
  amount: number;
  isOpen: boolean;
}

const DAY_MILLISECONDS = 86_400_000;
/** Past every cleared date and the longest interval after it. */
const LOOK_AHEAD_DAY_COUNT = 130;

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MILLISECONDS).toISOString().slice(0, 10);
}

export function getToday(now: Date): string {
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

function isScheduledOn(schedule: Schedule, date: string, dayIndex: number): boolean {
  if (schedule.endDate !== null && date > schedule.endDate) return false;
  if (schedule.type === 'weekly') return schedule.weekdays.includes(new Date(date).getUTCDay());
  return dayIndex % (schedule.intervalDays ?? 1) === 0;
}

function listActiveSchedules({ schedules, compounds }: LogbookTables): Schedule[] {
  return schedules.filter(
    ({ active, compoundId }) =>
      active && compounds.some(({ id, archived }) => id === compoundId && !archived),
  );
}

function listScheduleLogs({ doseLogs }: LogbookTables, schedule: Schedule): DoseLog[] {
  return doseLogs.filter(({ scheduleId }) => scheduleId === schedule.id);
}

/** Every occurrence from the start date on, oldest first. */
function listExpectedDoses(tables: LogbookTables, schedule: Schedule, now: Date): ExpectedDose[] {
  const clearedDates = listScheduleLogs(tables, schedule).map((log) => log.scheduledDate ?? '');
  const steps = tables.titrationSteps
    .filter(({ scheduleId }) => scheduleId === schedule.id)
    .sort((first, second) => second.fromDate.localeCompare(first.fromDate));
  const knownDates = [
    getToday(now),
    schedule.startDate,
    schedule.trackingStartDate,
    ...clearedDates,
  ];
  const lastDate = shiftDate(
    knownDates.reduce((a, b) => (a > b ? a : b)),
    LOOK_AHEAD_DAY_COUNT,
  );

  const doses: ExpectedDose[] = [];
  for (let dayIndex = 0; ; dayIndex += 1) {
    const date = shiftDate(schedule.startDate, dayIndex);
    if (date > lastDate) return doses;
    if (!isScheduledOn(schedule, date, dayIndex)) continue;
    doses.push({
      key: `${schedule.id}@${date}`,
      date,
      time: Date.parse(`${date}T${schedule.timeOfDay}`),
      amount: (steps.find(({ fromDate }) => fromDate <= date) ?? schedule).amount,
      isOpen: date >= schedule.trackingStartDate && !clearedDates.includes(date),
    });
  }
}

export interface ExpectedSchedule {
  schedule: Schedule;
  logs: DoseLog[];
  doses: ExpectedDose[];
}

export function expandSchedules(tables: LogbookTables, now: Date): ExpectedSchedule[] {
  return listActiveSchedules(tables).map((schedule) => ({
    schedule,
    logs: listScheduleLogs(tables, schedule),
    doses: listExpectedDoses(tables, schedule, now),
  }));
}

/** The schedule's row on Today: its latest passed dose or today's coming one, whichever is nearer. */
export function findDueDose(
  { schedule, logs, doses }: ExpectedSchedule,
  now: Date,
): ExpectedDose | undefined {
  const today = getToday(now);
  const oldestDate = shiftDate(today, -Math.max(29, schedule.intervalDays ?? 0));
  const isSuperseded = ({ date }: ExpectedDose) =>
    date !== today &&
    logs.some((log) => (log.scheduledDate ?? '') > date && Date.parse(log.takenAt) <= +now);
  const passedDoses = doses
    .filter(({ time }) => time <= +now)
    .slice(-1)
    .filter((dose) => dose.date >= oldestDate && !isSuperseded(dose));
  const comingDoses = doses.filter(({ date, time }) => date === today && time > +now);
  return [...passedDoses, ...comingDoses]
    .filter(({ isOpen }) => isOpen)
    .sort((first, second) => Math.abs(first.time - +now) - Math.abs(second.time - +now))[0];
}

export function countEarlierDoses(expected: ExpectedSchedule, now: Date): number {
  const dueDose = findDueDose(expected, now);
  const oldestDate = shiftDate(getToday(now), -29);
  return expected.doses.filter(
    (dose) => dose.isOpen && dose.time <= +now && dose.date >= oldestDate && dose !== dueDose,
  ).length;
}

/** The nearest 64 minutes with an open dose that is within 30 days or is its schedule's next. */
export function listReminders(
  schedules: ExpectedSchedule[],
  now: Date,
): { time: number; keys: string[] }[] {
  const horizon = new Date(now).setDate(now.getDate() + 30);
  const doses = schedules
    .filter(({ schedule }) => schedule.remindersOn)
    .flatMap((expected) =>
      expected.doses
        .filter(({ isOpen, time }) => isOpen && time > +now)
        .filter(({ time }, index) => index === 0 || time <= horizon),
    );
  return [...new Set(doses.map(({ time }) => time))]
    .sort((first, second) => first - second)
    .slice(0, 64)
    .map((time) => ({
      time,
      keys: doses
        .filter((dose) => dose.time === time)
        .map(({ key }) => key)
        .sort(),
    }));
}

/** Newest first, by the recorded text and then by id. */
export function listTimelineIds({ doseLogs, checkIns, weightEntries }: LogbookTables): string[] {
  return [
    ...doseLogs.map(({ takenAt, id }) => `${takenAt} ${id}`),
    ...checkIns.map(({ day, id }) => `${day} ${id}`),
    ...weightEntries.map(({ measuredAt, id }) => `${measuredAt} ${id}`),
  ]
    .sort()
    .reverse()
    .map((text) => text.slice(text.indexOf(' ') + 1));
}

/** `NaN` when a taken dose does not convert to the vial's unit. */
export function getRemainingAmount({ doseLogs }: LogbookTables, vial: Vial): number {
  const content = vial.contentMg ?? vial.contentIu ?? NaN;
  const isByMass = vial.contentMg !== null;
  const contentPerUnit = {
    mg: isByMass ? 1 : NaN,
    mcg: isByMass ? 0.001 : NaN,
    iu: isByMass ? NaN : 1,
    ml: content / (vial.diluentMl ?? NaN),
  };
  return doseLogs
    .filter(({ vialId, status }) => vialId === vial.id && status === 'taken')
    .reduce((remaining, { amount, unit }) => remaining - amount * contentPerUnit[unit], content);
}
