import { addDays, type LocalDate } from '@/core/calendar';
import { SCORE_RANGE } from '@/core/limits';
import type { CheckIn, LabResult, WeightEntry } from '@/core/model';
import { roundHalfUp } from '@/core/rounding';
import type { DrawNumber } from './createRandom';
import { recordDateTime } from './recordDateTime';
import type { SampleProtocol, SampleTrend } from './sampleProtocols';

const BASE_SCORE: SampleTrend = { first: 2.7, last: 3.7 };
const CHECK_IN_NOTES = ['Long day at work', 'Good workout', 'Woke up twice', 'Mild headache'];
const NOTE_RATE = 0.1;
const LAB_INTERVAL_DAYS = 39;
const LATEST_LAB_DAYS_AGO = 6;

/** Moves quickly at first and then levels off. `progress` is from 0 to 1. */
function interpolateTrend({ first, last }: SampleTrend, progress: number): number {
  return first + (last - first) * progress * (1.4 - 0.4 * progress);
}

export function generateCheckIns(
  protocol: SampleProtocol,
  { startDate, doseDates }: { startDate: LocalDate; doseDates: Set<LocalDate> },
  drawNumber: DrawNumber,
): CheckIn[] {
  const checkIns: CheckIn[] = [];
  let daysSinceDose = 0;
  for (let dayIndex = 0; dayIndex < protocol.dayCount; dayIndex += 1) {
    const day = addDays(startDate, dayIndex);
    daysSinceDose = doseDates.has(day) ? 0 : daysSinceDose + 1;
    if (drawNumber(0, 1) > protocol.checkInRate) continue;

    const baseScore = interpolateTrend(BASE_SCORE, dayIndex / protocol.dayCount);
    const cycleOffset = protocol.scoreOffsets[daysSinceDose] ?? protocol.scoreOffsets.at(-1) ?? 0;
    const drawScore = (cycleWeight: number): number => {
      const score = Math.round(baseScore + cycleOffset * cycleWeight + drawNumber(-0.75, 0.75));
      return Math.min(SCORE_RANGE.max, Math.max(SCORE_RANGE.min, score));
    };
    checkIns.push({
      id: `check-in-${day}`,
      day,
      energy: drawScore(1),
      mood: drawScore(0.6),
      sleep: drawScore(0.2),
      libido: drawScore(0.7),
      morningErection: protocol.protocolType === 'hrt' ? null : drawScore(0.5),
      note: CHECK_IN_NOTES[Math.floor(drawNumber(0, CHECK_IN_NOTES.length / NOTE_RATE))] ?? '',
    });
  }
  return checkIns;
}

export function generateWeightEntries(
  protocol: SampleProtocol,
  startDate: LocalDate,
  drawNumber: DrawNumber,
): WeightEntry[] {
  return Array.from({ length: protocol.dayCount }, (_, dayIndex) => dayIndex)
    .filter(() => drawNumber(0, 1) < protocol.weightRate)
    .map((dayIndex) => {
      const date = addDays(startDate, dayIndex);
      const trendKg = interpolateTrend(protocol.weightKg, dayIndex / protocol.dayCount);
      return {
        id: `weight-${date}`,
        measuredAt: recordDateTime(date, '07:00', drawNumber(0, 40)),
        kg: roundHalfUp(trendKg + drawNumber(-0.3, 0.3), 1),
        source: 'manual',
        healthId: null,
      };
    });
}

export function generateLabResults(
  protocol: SampleProtocol,
  startDate: LocalDate,
  drawNumber: DrawNumber,
): LabResult[] {
  const latestDayIndex = protocol.dayCount - LATEST_LAB_DAYS_AGO;
  const labResults: LabResult[] = [];
  for (let dayIndex = latestDayIndex; dayIndex >= 0; dayIndex -= LAB_INTERVAL_DAYS) {
    const drawnOn = addDays(startDate, dayIndex);
    for (const lab of protocol.labs) {
      const trendValue = interpolateTrend(lab, dayIndex / protocol.dayCount);
      labResults.push({
        id: `lab-${lab.marker}-${drawnOn}`,
        marker: lab.marker,
        value: roundHalfUp(trendValue * drawNumber(0.98, 1.02), lab.fractionDigits),
        unit: lab.unit,
        drawnOn,
        note: dayIndex < LAB_INTERVAL_DAYS ? 'Baseline' : '',
      });
    }
  }
  return labResults;
}
