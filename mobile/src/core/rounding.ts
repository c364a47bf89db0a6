/** Significant digits that survive arithmetic on doubles; the rest is representation error. */
const RELIABLE_DIGIT_COUNT = 12;

export function removeFloatError(value: number): number {
  return Number(value.toPrecision(RELIABLE_DIGIT_COUNT));
}

/** Rounds half away from zero on the decimal value: 0.075 gives 0.08, where `toFixed` gives 0.07. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  const magnitude = Math.round(removeFloatError(Math.abs(value) * scale)) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
