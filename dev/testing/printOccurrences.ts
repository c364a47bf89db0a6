// A process reads TZ once, so a test of another time zone runs this script as a child process.
// Standard input: a JSON array of cases. Standard output: a JSON array of their occurrences.
import { readFileSync } from 'node:fs';
import type { DateRange } from '@/core/calendar';
import { listOccurrences, type AmountStep, type DoseRecurrence } from '@/core/occurrences';

interface OccurrenceCase {
  schedule: DoseRecurrence;
  titrationSteps: AmountStep[];
  range: DateRange;
}

const cases: OccurrenceCase[] = JSON.parse(readFileSync(process.stdin.fd, 'utf8'));
const results = cases.map(({ schedule, titrationSteps, range }) =>
  listOccurrences(schedule, titrationSteps, range),
);
process.stdout.write(JSON.stringify(results));
