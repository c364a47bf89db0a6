import cases from '@cadra/dev/testing/fixtures/occurrences.json';
import { runInTimeZone } from '@cadra/dev/testing/runInTimeZone';

// The expected values come from python-dateutil's RFC 5545 engine and the tz database.
const timeZones = [...new Set(cases.map(({ timeZone }) => timeZone))];

describe.each(timeZones)('%s', (timeZone) => {
  const zoneCases = cases.filter((testCase) => testCase.timeZone === timeZone);
  let results;

  beforeAll(() => {
    results = runInTimeZone(timeZone, 'printOccurrences.ts', zoneCases);
  });

  test.each(zoneCases.map((testCase, index) => ({ ...testCase, index })))(
    '$schedule.type at $schedule.timeOfDay from $range.fromDate to $range.toDate',
    ({ expected, index }) => {
      expect(results[index]).toEqual(expected);
    },
  );
});
