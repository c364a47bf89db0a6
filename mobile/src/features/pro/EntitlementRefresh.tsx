export function EntitlementRefresh(): null {
  return null;
}
