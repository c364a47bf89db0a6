import type { LabMarkerKey } from '@/core/labMarkers';
import type { CompoundCategory } from '@/core/model';
import {
  BPC_157,
  CJC_1295,
  ESTRADIOL,
  GHK_CU,
  HCG,
  IPAMORELIN,
  PROGESTERONE,
  TB_500,
  TESTOSTERONE,
  TIRZEPATIDE,
  type SampleCompound,
} from './sampleCompounds';

/** A value that moves from `first` to `last` over the sample period. */
export interface SampleTrend {
  first: number;
  last: number;
}

export interface SampleLab extends SampleTrend {
  marker: LabMarkerKey;
  unit: string;
  fractionDigits: number;
}

export interface SampleProtocol {
  protocolType: CompoundCategory;
  /** The number of days of history before today. */
  dayCount: number;
  /** Check-in scores follow the dose cycle of the first compound. */
  compounds: SampleCompound[];
  /** The offset of a check-in score, indexed by the days since that compound's last dose. */
  scoreOffsets: number[];
  /** The share of days that have a check-in, and a weight. */
  checkInRate: number;
  weightRate: number;
  weightKg: SampleTrend;
  labs: SampleLab[];
}

const TWELVE_WEEKS = { dayCount: 84, checkInRate: 0.9, weightRate: 0.45 };

const METABOLIC_LABS: SampleLab[] = [
  { marker: 'hba1c', unit: '%', first: 6.1, last: 5.6, fractionDigits: 1 },
  { marker: 'ldl', unit: 'mg/dL', first: 142, last: 118, fractionDigits: 0 },
  { marker: 'triglycerides', unit: 'mg/dL', first: 188, last: 131, fractionDigits: 0 },
];

const ANDROGEN_LABS: SampleLab[] = [
  { marker: 'totalTestosterone', unit: 'ng/dL', first: 290, last: 650, fractionDigits: 0 },
  { marker: 'estradiol', unit: 'pg/mL', first: 18, last: 31, fractionDigits: 0 },
  { marker: 'shbg', unit: 'nmol/L', first: 36, last: 30, fractionDigits: 0 },
  { marker: 'hematocrit', unit: '%', first: 43.5, last: 46.2, fractionDigits: 1 },
];

const IGF_1_LAB: SampleLab = {
  marker: 'igf1',
  unit: 'ng/mL',
  first: 148,
  last: 196,
  fractionDigits: 0,
};

export const SAMPLE_PROTOCOLS = {
  glp1: {
    ...TWELVE_WEEKS,
    protocolType: 'glp1',
    compounds: [TIRZEPATIDE],
    scoreOffsets: [0, -1.2, -0.7, 0, 0.4, 0.6, 0.5],
    weightKg: { first: 96.4, last: 86.4 },
    labs: METABOLIC_LABS,
  },
  trt: {
    ...TWELVE_WEEKS,
    protocolType: 'trt',
    compounds: [TESTOSTERONE, HCG],
    scoreOffsets: [0, 0.9, 0.4, -0.7],
    weightKg: { first: 84.2, last: 85.9 },
    labs: ANDROGEN_LABS,
  },
  hrt: {
    ...TWELVE_WEEKS,
    protocolType: 'hrt',
    compounds: [ESTRADIOL, PROGESTERONE],
    scoreOffsets: [-0.2, 0.6, 0.8, 0.3, -0.3, -0.9],
    weightKg: { first: 68.9, last: 68.1 },
    labs: [
      { marker: 'estradiol', unit: 'pg/mL', first: 22, last: 118, fractionDigits: 0 },
      { marker: 'progesterone', unit: 'ng/mL', first: 0.4, last: 3.1, fractionDigits: 1 },
      { marker: 'fsh', unit: 'mIU/mL', first: 58, last: 24, fractionDigits: 0 },
    ],
  },
  peptides: {
    ...TWELVE_WEEKS,
    protocolType: 'peptide',
    compounds: [IPAMORELIN, BPC_157, CJC_1295, TB_500],
    scoreOffsets: [0.3, -0.2, -0.7],
    weightKg: { first: 79.5, last: 78.2 },
    labs: [IGF_1_LAB],
  },
  tenYears: {
    protocolType: 'trt',
    dayCount: 3_652,
    compounds: [TESTOSTERONE, HCG, TIRZEPATIDE, BPC_157, IPAMORELIN, CJC_1295, TB_500, GHK_CU],
    scoreOffsets: [0, 0.9, 0.4, -0.7],
    checkInRate: 1,
    weightRate: 1,
    weightKg: { first: 104, last: 83 },
    labs: [...ANDROGEN_LABS, ...METABOLIC_LABS, IGF_1_LAB],
  },
} satisfies Record<string, SampleProtocol>;
