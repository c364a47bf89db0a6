import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';
import cases from '@cadra/dev/testing/fixtures/occurrences.json';

// The expected values come from python-dateutil's RFC 5545 engine and the tz database.
const timeZones = [...new Set(cases.map(({ timeZone }) => timeZone))];

function listOccurrencesInTimeZone(timeZone, zoneCases) {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'testing/printOccurrences.ts'],
    {
      cwd: dirname(require.resolve('@cadra/dev/package.json')),
      env: { ...process.env, TZ: timeZone },
      input: JSON.stringify(zoneCases),
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

describe.each(timeZones)('%s', (timeZone) => {
  const zoneCases = cases.filter((testCase) => testCase.timeZone === timeZone);
  let results;

  beforeAll(() => {
    results = listOccurrencesInTimeZone(timeZone, zoneCases);
  });

  test.each(zoneCases.map((testCase, index) => ({ ...testCase, index })))(
    '$schedule.type at $schedule.timeOfDay from $range.fromDate to $range.toDate',
    ({ expected, index }) => {
      expect(results[index]).toEqual(expected);
    },
  );
});
