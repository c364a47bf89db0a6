// A process reads TZ once, so a test of another time zone runs this script as a child process.
// Standard input: JSON with a schedule and `now`. Standard output: the planned reminders as JSON.
import { readFileSync } from 'node:fs';
import { toRecordedDateTime } from '@/core/calendar';
import { planReminders } from '@/core/reminderPlan';
import { buildTrackedSchedule } from './trackedSchedules';

const { schedule, clearedDates, now } = JSON.parse(readFileSync(process.stdin.fd, 'utf8'));
const reminders = planReminders([buildTrackedSchedule(schedule, clearedDates)], new Date(now));
process.stdout.write(
  JSON.stringify(
    reminders.map(({ identifier, fireAt }) => ({ identifier, fireAt: toRecordedDateTime(fireAt) })),
  ),
);
