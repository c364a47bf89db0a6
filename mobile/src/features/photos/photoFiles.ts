import type { Database } from '@/db/database';
import { listUnreferencedFileNames } from '@/db/progressPhotos';
import type { PhotoStore } from '@/services/files/Files';

interface PhotoServices {
  database: Database;
  photos: PhotoStore;
}

/** Deletes those of `fileNames` that no photo refers to. */
export function deleteUnreferencedFiles(
  { database, photos }: PhotoServices,
  fileNames: string[],
): void {
  listUnreferencedFileNames(database, fileNames).forEach((name) => photos.deleteFile(name));
}
