import type { DecimalSeparator } from './decimalInput';
import type { WeightUnit } from './model';

export interface LocaleSettings {
  /** BCP 47 tags in the user's order of preference; never empty. */
  languageTags: string[];
  decimalSeparator: DecimalSeparator;
  /** `null` when the device does not say; the language then decides. */
  uses24HourClock: boolean | null;
  /** 0 (Sunday) to 6. */
  firstWeekday: number;
  regionWeightUnit: WeightUnit;
  timeZone: string | null;
}
