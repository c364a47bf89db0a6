import { addDays, toLocalDate } from '@/core/calendar';
import { DOSE_UNITS, SCHEDULE_TYPES } from '@/core/model';
import { deleteCompound, listCompounds, restoreCompound, saveCompound } from '@/db/compounds';
import { listSchedules } from '@/db/schedules';
import {
  createSchedule,
  deleteSchedule,
  setScheduleActive,
  updateSchedule,
  type ScheduleDraft,
} from '@/db/scheduleWrites';
import { vials } from '@/db/schema';
import { deleteVial, saveVial } from '@/db/vials';
import { buildCompound, buildVial } from '../../testing/builders';
import type { Action, Simulation } from './Simulation';

/** Midnight and 02:30 fall into daylight-saving gaps; the repeated 08:00 shares notifications. */
const TIMES_OF_DAY = ['00:00', '02:30', '08:00', '08:00', '20:00', '23:59'] as const;
const AMOUNTS = [0.25, 1, 2.5, 100] as const;

function getToday(): string {
  return toLocalDate(new Date());
}

function drawScheduleDraft(
  { random, createId }: Simulation,
  ids: { id: string; compoundId: string },
): ScheduleDraft {
  const type = random.drawItem(SCHEDULE_TYPES);
  const startDate = addDays(getToday(), random.drawInteger(-45, 10));
  const weekdays = [...new Set([random.drawInteger(0, 6), random.drawInteger(0, 6)])];
  return {
    schedule: {
      id: ids.id,
      compoundId: ids.compoundId,
      type,
      weekdays: type === 'weekly' ? weekdays : [],
      intervalDays: type === 'everyN' ? random.drawItem([1, 2, 5, 14, 45, 60]) : null,
      timeOfDay: random.drawItem(TIMES_OF_DAY),
      startDate,
      endDate: random.drawBoolean(0.2) ? addDays(startDate, random.drawInteger(0, 90)) : null,
      amount: random.drawItem(AMOUNTS),
      remindersOn: random.drawBoolean(0.8),
      active: true,
    },
    titrationSteps: Array.from({ length: random.drawInteger(0, 2) }, (_, index) => ({
      id: createId(),
      scheduleId: ids.id,
      fromDate: addDays(startDate, (index + 1) * 28),
      amount: random.drawItem(AMOUNTS),
    })),
  };
}

/** What the user can do to compounds, schedules and vials. */
export const PROTOCOL_ACTIONS: Record<string, Action> = {
  addCompound: ({ random, mutate, createId }) => {
    const compound = buildCompound({ id: createId(), unit: random.drawItem(DOSE_UNITS) });
    mutate((database) => saveCompound(database, compound));
  },
  archiveOrRestoreCompound: (simulation) => {
    const compound = simulation.random.drawItem(listCompounds(simulation.database));
    if (!compound) return;
    simulation.mutate((database) =>
      compound.archived
        ? restoreCompound(database, compound, getToday())
        : deleteCompound(database, compound),
    );
  },
  addSchedule: (simulation) => {
    const { random, mutate, createId } = simulation;
    const compound = random.drawItem(listCompounds(simulation.database));
    if (!compound) return;
    const draft = drawScheduleDraft(simulation, { id: createId(), compoundId: compound.id });
    const trackingStart = random.drawBoolean(0.5) ? 'startDate' : 'today';
    mutate((database) => createSchedule(database, draft, { trackingStart, today: getToday() }));
  },
  replaceSchedule: (simulation) => {
    const details = simulation.random.drawItem(listSchedules(simulation.database));
    if (!details) return;
    const draft = drawScheduleDraft(simulation, details.schedule);
    simulation.mutate((database) => updateSchedule(database, draft, getToday()));
  },
  changeScheduleTime: ({ database, random, mutate }) => {
    const details = random.drawItem(listSchedules(database));
    if (!details) return;
    const schedule = { ...details.schedule, timeOfDay: random.drawItem(TIMES_OF_DAY) };
    mutate((transaction) => updateSchedule(transaction, { ...details, schedule }, getToday()));
  },
  pauseOrResumeSchedule: ({ database, random, mutate }) => {
    const schedule = random.drawItem(listSchedules(database))?.schedule;
    if (!schedule) return;
    const change = { active: !schedule.active, today: getToday() };
    mutate((transaction) => setScheduleActive(transaction, schedule.id, change));
  },
  deleteSchedule: ({ database, random, mutate }) => {
    const schedule = random.drawItem(listSchedules(database))?.schedule;
    if (schedule) mutate((transaction) => deleteSchedule(transaction, schedule.id));
  },
  addVial: ({ database, random, mutate, createId }) => {
    const compound = random.drawItem(listCompounds(database));
    if (!compound) return;
    const vial = buildVial({
      id: createId(),
      compoundId: compound.id,
      ...(compound.unit === 'iu' && { contentMg: null, contentIu: 5_000 }),
      diluentMl: random.drawItem([2, 3, null]),
      openedOn: addDays(getToday(), -random.drawInteger(0, 30)),
    });
    mutate((transaction) => saveVial(transaction, vial));
  },
  finishOrReopenVial: ({ database, random, mutate }) => {
    const vial = random.drawItem(database.select().from(vials).all());
    if (vial) mutate((transaction) => saveVial(transaction, { ...vial, finished: !vial.finished }));
  },
  deleteVial: ({ database, random, mutate }) => {
    const vial = random.drawItem(database.select().from(vials).all());
    if (vial) mutate((transaction) => deleteVial(transaction, vial.id));
  },
};
