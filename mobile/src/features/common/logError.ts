/** Writes to the device's own log. The app has no crash reporting, so nothing leaves the phone. */
export function logError(error: unknown): void {
  console.error(error);
}
