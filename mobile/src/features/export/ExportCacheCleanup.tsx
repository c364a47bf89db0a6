export function ExportCacheCleanup(): null {
  return null;
}
