import { useEffect } from 'react';
import { deleteOrphanedPhotos } from '@/features/backup/deleteOrphanedPhotos';
import { logError } from '@/features/common/logError';
import { useServices } from '@/features/common/useServices';

/**
 * Deletes the files that the previous session left behind. A shared file is kept until then,
 * because the receiving app may still be reading it.
 */
export function ExportCacheCleanup(): null {
  const services = useServices();

  useEffect(() => {
    deleteOrphanedPhotos(services);
    try {
      services.fileExchange.clearCache();
    } catch (error) {
      logError(error);
    }
  }, [services]);

  return null;
}
