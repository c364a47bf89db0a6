import { runInTimeZone } from '@cadra/dev/testing/runInTimeZone';

const input = {
  schedule: { type: 'daily', timeOfDay: '21:00', endDate: '2027-01-13' },
  clearedDates: ['2027-01-11'],
  now: '2027-01-12T12:00:00Z',
};

let berlinReminders;
let newYorkReminders;

beforeAll(() => {
  berlinReminders = runInTimeZone('Europe/Berlin', 'printReminders.ts', input);
  newYorkReminders = runInTimeZone('America/New_York', 'printReminders.ts', input);
});

test('a daily 21:00 schedule made in Berlin reminds at 21:00 in New York', () => {
  expect(newYorkReminders.map(({ fireAt }) => fireAt)).toEqual([
    '2027-01-12T21:00:00-05:00',
    '2027-01-13T21:00:00-05:00',
  ]);
});

test('identifiers are the same in both zones, so that new requests replace the old ones', () => {
  expect(newYorkReminders.map(({ identifier }) => identifier)).toEqual(
    berlinReminders.map(({ identifier }) => identifier),
  );
});
