import { useReminderSync } from './useReminderSync';
import { useReminderTaps } from './useReminderTaps';

/** Mounted once, inside the lock gate. */
export function ReminderSync(): null {
  useReminderSync();
  useReminderTaps();
  return null;
}
