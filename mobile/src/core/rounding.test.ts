import { roundHalfUp } from './rounding';

test.each([
  [0.075, 2, 0.08],
  [1.005, 2, 1.01],
  [0.074999, 2, 0.07],
  [-0.25, 1, -0.3],
  [-0.04, 1, 0],
])('roundHalfUp(%d, %i) is %d', (value, fractionDigits, expected) => {
  expect(roundHalfUp(value, fractionDigits)).toBe(expected);
});
