import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '@/core/calendar';
import type { Action } from './Simulation';

/** With a gap at midnight, a half-hour shift, a 45-minute offset and both sides of the date line. */
const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'UTC',
] as const;

/** What can happen to the phone. */
export const DEVICE_ACTIONS: Record<string, Action> = {
  advanceHours: ({ random, setTime }) =>
    setTime(Date.now() + random.drawInteger(1, 24 * 60) * MILLISECONDS_PER_MINUTE),
  advanceToNextReminder: ({ notifications, setTime }) => {
    const [request] = notifications.listPending();
    if (request) setTime(request.fireAt.getTime());
  },
  jumpClock: ({ random, setTime }) =>
    setTime(Date.now() + random.drawInteger(-20, 45) * MILLISECONDS_PER_DAY),
  changeTimeZone: ({ random }) => {
    // Node applies this at once, except inside Jest.
    process.env.TZ = random.drawItem(TIME_ZONES);
  },
  relaunch: ({ relaunch }) => relaunch(),
};
