export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2_000;
/** Applies to dose amounts, vial contents and lab values. */
export const MAX_AMOUNT = 1_000_000;

export const INTERVAL_DAYS_RANGE = { min: 1, max: 60 } as const;
export const ROTATION_DAYS_RANGE = { min: 3, max: 14 } as const;
export const SCORE_RANGE = { min: 1, max: 5 } as const;
export const WEIGHT_KG_RANGE = { min: 20, max: 400 } as const;
