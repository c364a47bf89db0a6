import type { Services } from '@/services/Services';
import { logError } from '../common/logError';
import { deleteUnreferencedFiles } from '../photos/photoFiles';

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
