import fc from 'fast-check';
import { listAmbiguousReadings, parseDecimalInput } from './decimalInput';

test.each([
  ['0,25', ',', 0.25],
  ['0.25', ',', 0.25],
  ['0,25', '.', 0.25],
  ['0.25', '.', 0.25],
  ['.5', '.', 0.5],
  [',5', '.', 0.5],
  ['5.', '.', 5],
  ['  2.5 ', '.', 2.5],
  ['２．５', '.', 2.5],
  ['\u3000２５０', '.', 250],
  ['0,125', '.', 0.125],
  ['5.000', '.', 5],
  ['5,000', ',', 5],
  ['1234,567', '.', 1234.567],
] as const)('%j with separator %j is %d', (text, separator, value) => {
  expect(parseDecimalInput(text, separator)).toEqual({ value });
});

test.each([
  ['5,000', '.'],
  ['5.000', ','],
  ['１２，５００', '.'],
] as const)('%j with separator %j is ambiguous', (text, separator) => {
  expect(parseDecimalInput(text, separator)).toEqual({ error: 'ambiguous' });
});

test.each(['5mg', '1.2.3', '1,000.5', '1 000', '-1', '1e3', '0x10', '.', '5²', '9'.repeat(400)])(
  '%j is invalid',
  (text) => {
    expect(parseDecimalInput(text, '.')).toEqual({ error: 'invalid' });
  },
);

test('blank text is empty', () => {
  expect(parseDecimalInput('  ', '.')).toEqual({ error: 'empty' });
});

test('an ambiguous input has a decimal and a grouped reading', () => {
  expect(listAmbiguousReadings('2,500')).toEqual([2.5, 2500]);
});

test('arbitrary text gives an error or a finite non-negative value', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0159.,．，５ -+e_x\n²') });
  fc.assert(
    fc.property(text, fc.constantFrom('.', ','), (input, separator) => {
      const result = parseDecimalInput(input, separator);
      expect('error' in result || (Number.isFinite(result.value) && result.value >= 0)).toBe(true);
    }),
    { seed: 1, numRuns: 5_000 },
  );
});

test("a number written with the device's separator parses to itself", () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.constantFrom('.', ','), (thousandths, separator) => {
      const value = thousandths / 1000;
      const text = String(value).replace('.', separator);
      expect(parseDecimalInput(text, separator)).toEqual({ value });
    }),
    { seed: 1, numRuns: 5_000 },
  );
});
