import { addDays, getRecordedDate, type DateRange, type LocalDate } from '@/core/calendar';
import type { DoseLog, Vial } from '@/core/model';
import { getAmountOnDate, listOccurrences } from '@/core/occurrences';
import type { SiteZone } from '@/core/siteZones';
import type { DrawNumber } from './createRandom';
import type { GeneratedSchedule } from './generateSchedules';
import { recordDateTime } from './recordDateTime';

interface GeneratedDose {
  log: DoseLog;
  source: GeneratedSchedule;
}

interface OpenVial {
  vial: Vial;
  /** In the compound's unit. */
  remainingAmount: number;
}

// Fixed periods, so that even a weekly schedule has a late and a skipped dose within twelve weeks.
const LATE_DOSE = { period: 9, index: 3 };
const SKIPPED_DOSE = { period: 31, index: 6 };
const NOTE_RATE = 0.08;
const INJECTION_NOTES = ['No soreness', 'Small bruise', 'Stung a little', 'New box of needles'];
const MICROGRAMS_PER_MILLIGRAM = 1_000;

/** Logs the occurrences before the last day of `period`, which stays open. */
export function generateDoses(
  schedules: GeneratedSchedule[],
  period: DateRange,
  drawNumber: DrawNumber,
): { doseLogs: DoseLog[]; vials: Vial[] } {
  const doses = schedules
    .flatMap((source) => generateScheduleDoses(source, period, drawNumber))
    .sort((a, b) => Date.parse(a.log.takenAt) - Date.parse(b.log.takenAt));
  const takenDoses = doses.filter(({ log }) => log.status === 'taken');
  assignSiteZones(takenDoses);
  const vials = assignVials(takenDoses, schedules, period.toDate);
  return { doseLogs: doses.map(({ log }) => log), vials };
}

function generateScheduleDoses(
  source: GeneratedSchedule,
  period: DateRange,
  drawNumber: DrawNumber,
): GeneratedDose[] {
  const { schedule, titrationSteps, compound, missedDate } = source;
  const yesterday = addDays(period.toDate, -1);
  const notes = compound.rotationZones.length > 0 ? INJECTION_NOTES : [];

  return listOccurrences(schedule, titrationSteps, { ...period, toDate: yesterday })
    .filter(({ date }) => date !== missedDate)
    .map(({ date, amount }, index) => {
      const isSkipped = index % SKIPPED_DOSE.period === SKIPPED_DOSE.index;
      // A late dose can cross midnight, so yesterday's would be in the future early today.
      const isLate = index % LATE_DOSE.period === LATE_DOSE.index && date < yesterday;
      const delayMinutes = isLate ? drawNumber(150, 400) : drawNumber(-15, 40);
      const note = notes[Math.floor(drawNumber(0, notes.length / NOTE_RATE))] ?? '';
      const log: DoseLog = {
        id: `${schedule.id}-${date}`,
        compoundId: compound.id,
        vialId: null,
        scheduleId: schedule.id,
        scheduledDate: date,
        amount,
        unit: compound.unit,
        takenAt: recordDateTime(date, schedule.timeOfDay, delayMinutes),
        siteZone: null,
        note: isSkipped ? 'Away from home' : note,
        status: isSkipped ? 'skipped' : 'taken',
      };
      return { log, source };
    });
}

/** Gives each dose the least recently used of its compound's zones. `doses` are in time order. */
function assignSiteZones(doses: GeneratedDose[]): void {
  const lastUseIndexes = new Map<SiteZone, number>();
  const getLastUseIndex = (zone: SiteZone): number => lastUseIndexes.get(zone) ?? -1;
  doses.forEach(({ log, source }, index) => {
    const [zone] = [...source.compound.rotationZones].sort(
      (a, b) => getLastUseIndex(a) - getLastUseIndex(b),
    );
    if (zone === undefined) return;
    log.siteZone = zone;
    lastUseIndexes.set(zone, index);
  });
}

/** Opens a vial whenever the compound's current one cannot cover the dose, today's included. */
function assignVials(
  doses: GeneratedDose[],
  schedules: GeneratedSchedule[],
  today: LocalDate,
): Vial[] {
  const vials: Vial[] = [];
  const openVials = new Map<string, OpenVial>();

  function provideVial(
    { compound, vial: size }: GeneratedSchedule,
    amount: number,
    date: LocalDate,
  ): OpenVial | null {
    if (size === undefined) return null;
    const currentVial = openVials.get(compound.id);
    if (currentVial && currentVial.remainingAmount >= amount) return currentVial;
    if (currentVial) currentVial.vial.finished = true;
    const vial: Vial = {
      ...size,
      id: `${compound.id}-vial-${vials.length + 1}`,
      compoundId: compound.id,
      openedOn: date,
      finished: false,
    };
    const content = vial.contentMg ?? vial.contentIu ?? 0;
    const scale = compound.unit === 'mcg' ? MICROGRAMS_PER_MILLIGRAM : 1;
    const openVial = { vial, remainingAmount: content * scale };
    openVials.set(compound.id, openVial);
    vials.push(vial);
    return openVial;
  }

  for (const { log, source } of doses) {
    const openVial = provideVial(source, log.amount, getRecordedDate(log.takenAt));
    if (openVial === null) continue;
    openVial.remainingAmount -= log.amount;
    log.vialId = openVial.vial.id;
  }
  for (const source of schedules) {
    provideVial(source, getAmountOnDate(source.schedule, source.titrationSteps, today), today);
  }
  return vials;
}
