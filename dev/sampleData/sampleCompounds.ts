import type { TimeOfDay } from '@/core/calendar';
import type { TemplateKey } from '@/core/compoundTemplates';
import type { DoseUnit, Vial } from '@/core/model';
import type { SiteZone } from '@/core/siteZones';

export type SampleDays =
  | { type: 'daily' }
  | { type: 'everyN'; intervalDays: number }
  | { type: 'fixedWeekdays'; weekdays: number[] }
  /** Weekdays as offsets from today's, so that offset 0 is due on whichever day the data loads. */
  | { type: 'relativeWeekdays'; offsets: number[] };

export interface SampleSchedule {
  days: SampleDays;
  timeOfDay: TimeOfDay;
  amount: number;
  steps?: { daysAfterStart: number; amount: number }[];
  /** The one occurrence that is left without a log. */
  missedDaysAgo?: number;
}

export interface SampleCompound {
  templateKey: TemplateKey;
  name: string;
  notes?: string;
  /** Overrides the template's unit. */
  unit?: DoseUnit;
  /** Overrides the default zones. */
  rotationZones?: SiteZone[];
  vial?: Pick<Vial, 'contentMg' | 'contentIu' | 'diluentMl' | 'isPremixed'>;
  schedules: SampleSchedule[];
}

function describePowderVial(contentMg: number, diluentMl: number): SampleCompound['vial'] {
  return { contentMg, contentIu: null, diluentMl, isPremixed: false };
}

// The amounts exercise the screens. They are not dosing guidance.

export const TIRZEPATIDE: SampleCompound = {
  templateKey: 'tirzepatide',
  name: 'Tirzepatide',
  notes: 'Kept in the fridge door. Review with the clinic before each step.',
  vial: describePowderVial(30, 3),
  schedules: [
    {
      days: { type: 'relativeWeekdays', offsets: [0] },
      timeOfDay: '10:00',
      amount: 2.5,
      steps: [
        { daysAfterStart: 28, amount: 5 },
        { daysAfterStart: 70, amount: 7.5 },
        { daysAfterStart: 112, amount: 10 },
      ],
    },
  ],
};

export const TESTOSTERONE: SampleCompound = {
  templateKey: 'testosteroneCypionate',
  name: 'Testosterone cypionate',
  vial: { contentMg: 2_000, contentIu: null, diluentMl: 10, isPremixed: true },
  schedules: [
    {
      days: { type: 'relativeWeekdays', offsets: [0, 3] },
      timeOfDay: '08:00',
      amount: 50,
      steps: [{ daysAfterStart: 42, amount: 60 }],
    },
  ],
};

export const HCG: SampleCompound = {
  templateKey: 'hcg',
  name: 'HCG',
  vial: { contentMg: null, contentIu: 5_000, diluentMl: 2, isPremixed: false },
  schedules: [
    {
      days: { type: 'relativeWeekdays', offsets: [2, 6] },
      timeOfDay: '20:00',
      amount: 500,
      missedDaysAgo: 1,
    },
  ],
};

export const ESTRADIOL: SampleCompound = {
  templateKey: 'estradiol',
  name: 'Estradiol',
  rotationZones: ['leftThigh', 'rightThigh', 'leftGlute', 'rightGlute'],
  vial: { contentMg: 100, contentIu: null, diluentMl: 5, isPremixed: true },
  schedules: [
    {
      days: { type: 'everyN', intervalDays: 6 },
      timeOfDay: '09:00',
      amount: 3,
      steps: [{ daysAfterStart: 42, amount: 4 }],
    },
  ],
};

export const PROGESTERONE: SampleCompound = {
  templateKey: 'progesterone',
  name: 'Progesterone',
  notes: 'Oral capsule, at bedtime.',
  schedules: [{ days: { type: 'daily' }, timeOfDay: '22:00', amount: 100, missedDaysAgo: 9 }],
};

export const BPC_157: SampleCompound = {
  templateKey: 'bpc157',
  name: 'BPC-157',
  vial: describePowderVial(5, 2),
  schedules: [
    { days: { type: 'daily' }, timeOfDay: '08:00', amount: 250, missedDaysAgo: 12 },
    { days: { type: 'daily' }, timeOfDay: '20:00', amount: 250, missedDaysAgo: 4 },
  ],
};

export const IPAMORELIN: SampleCompound = {
  templateKey: 'ipamorelin',
  name: 'Ipamorelin',
  rotationZones: ['leftFlank', 'rightFlank', 'leftHip', 'rightHip'],
  vial: describePowderVial(5, 2.5),
  schedules: [
    {
      days: { type: 'fixedWeekdays', weekdays: [1, 2, 3, 4, 5] },
      timeOfDay: '22:00',
      amount: 100,
      steps: [{ daysAfterStart: 21, amount: 200 }],
    },
  ],
};

export const CJC_1295: SampleCompound = {
  templateKey: 'cjc1295',
  name: 'CJC-1295',
  vial: describePowderVial(2, 2),
  schedules: [{ days: { type: 'everyN', intervalDays: 4 }, timeOfDay: '22:00', amount: 200 }],
};

export const TB_500: SampleCompound = {
  templateKey: 'tb500',
  name: 'TB-500',
  unit: 'mcg',
  rotationZones: ['leftDeltoid', 'rightDeltoid', 'leftGlute', 'rightGlute'],
  vial: describePowderVial(10, 2),
  schedules: [
    { days: { type: 'relativeWeekdays', offsets: [1, 5] }, timeOfDay: '09:00', amount: 2_000 },
  ],
};

export const GHK_CU: SampleCompound = {
  templateKey: 'ghkCu',
  name: 'GHK-Cu',
  vial: describePowderVial(50, 3),
  schedules: [{ days: { type: 'relativeWeekdays', offsets: [4] }, timeOfDay: '19:00', amount: 2 }],
};
