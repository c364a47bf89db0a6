import { getDefaultRotationZones } from '@/core/compoundTemplates';
import type {
  CheckIn,
  Compound,
  DoseLog,
  LabResult,
  ProgressPhoto,
  Schedule,
  Vial,
  WeightEntry,
} from '@/core/model';

function defineBuilder<Row>(defaults: Row): (overrides?: Partial<Row>) => Row {
  return (overrides) => ({ ...defaults, ...overrides });
}

export const buildCompound = defineBuilder<Compound>({
  id: 'compound',
  name: 'Tirzepatide',
  category: 'glp1',
  unit: 'mg',
  templateKey: 'tirzepatide',
  notes: '',
  rotationZones: getDefaultRotationZones('glp1', 'mg'),
  archived: false,
  createdAt: '2027-01-01T09:00:00+01:00',
});

/** Mondays at 08:00, from Monday 2027-01-11. */
export const buildSchedule = defineBuilder<Schedule>({
  id: 'schedule',
  compoundId: 'compound',
  type: 'weekly',
  weekdays: [1],
  intervalDays: null,
  timeOfDay: '08:00',
  startDate: '2027-01-11',
  endDate: null,
  trackingStartDate: '2027-01-11',
  amount: 2.5,
  remindersOn: true,
  active: true,
});

export const buildVial = defineBuilder<Vial>({
  id: 'vial',
  compoundId: 'compound',
  contentMg: 10,
  contentIu: null,
  diluentMl: 2,
  isPremixed: false,
  openedOn: '2027-01-04',
  finished: false,
});

export const buildDoseLog = defineBuilder<DoseLog>({
  id: 'dose',
  compoundId: 'compound',
  vialId: null,
  scheduleId: null,
  scheduledDate: null,
  amount: 2.5,
  unit: 'mg',
  takenAt: '2027-01-11T08:00:00+01:00',
  siteZone: null,
  note: '',
  status: 'taken',
});

export const buildCheckIn = defineBuilder<CheckIn>({
  id: 'checkIn',
  day: '2027-01-11',
  energy: 3,
  mood: 3,
  sleep: 3,
  libido: 3,
  morningErection: 3,
  note: '',
});

export const buildWeightEntry = defineBuilder<WeightEntry>({
  id: 'weight',
  measuredAt: '2027-01-11T07:00:00+01:00',
  kg: 80,
  source: 'manual',
  healthId: null,
});

export const buildLabResult = defineBuilder<LabResult>({
  id: 'lab',
  marker: 'totalTestosterone',
  value: 500,
  unit: 'ng/dL',
  drawnOn: '2027-01-05',
  note: '',
});

export const buildProgressPhoto = defineBuilder<ProgressPhoto>({
  id: 'photo',
  takenAt: '2027-01-11T07:30:00+01:00',
  filePath: 'photo.jpg',
  note: '',
});
