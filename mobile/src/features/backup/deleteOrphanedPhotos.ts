import { logError } from '@/features/common/logError';
import { deleteUnreferencedFiles } from '@/features/photos/photoFiles';
import type { Services } from '@/services/Services';

/**
 * Deletes the photo files of a replaced logbook or an interrupted restore. A failure is only
 * logged, since the logbook is whole and the next launch tries again.
 */
export function deleteOrphanedPhotos(services: Pick<Services, 'database' | 'photos'>): void {
  try {
    deleteUnreferencedFiles(services, services.photos.listFileNames());
  } catch (error) {
    logError(error);
  }
}
