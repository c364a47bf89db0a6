import type { ProgressPhoto } from '@/core/model';
import type { Database, UndoWrite } from '@/db/database';
import { deletePhotoRow, savePhotoRow } from '@/db/progressPhotos';
import { logError } from '@/features/common/logError';
import { useReportFailure } from '@/features/common/toasts';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import type { PhotoValues } from './PhotoFields';
import { deleteUnreferencedFiles } from './photoFiles';

/** Each function reports its own failure and returns whether the write was committed. */
interface PhotoWrites {
  addPhoto(captureUri: string, values: PhotoValues): Promise<boolean>;
  updatePhoto(photo: ProgressPhoto): boolean;
  deletePhoto(photo: ProgressPhoto): boolean;
}

/** Keeps files and rows in step: a file is stored before its row and deleted after it. */
export function usePhotoWrites(): PhotoWrites {
  const { t } = useI18n();
  const services = useServices();
  const mutate = useLogbookMutation();
  const reportFailure = useReportFailure();

  function deleteFileIfUnreferenced(filePath: string): void {
    try {
      deleteUnreferencedFiles(services, [filePath]);
    } catch (error) {
      // The next launch deletes every file that has no row.
      logError(error);
    }
  }

  function insertPhoto(database: Database, photo: ProgressPhoto): UndoWrite {
    const undoInsert = savePhotoRow(database, photo);
    return (undoDatabase) => {
      undoInsert(undoDatabase);
      deleteFileIfUnreferenced(photo.filePath);
    };
  }

  return {
    async addPhoto(captureUri, values) {
      const id = services.createId();
      const photo = { ...values, id, filePath: `${id}.jpg` };
      const isSaved = await services.photos.importCapture(captureUri, photo.filePath).then(
        () => mutate((database) => insertPhoto(database, photo), { message: t('photos.saved') }),
        (error) => {
          reportFailure(error, t('common.errors.saveFailed'));
          return false;
        },
      );
      if (!isSaved) deleteFileIfUnreferenced(photo.filePath);
      return isSaved;
    },
    updatePhoto: (photo) =>
      mutate((database) => savePhotoRow(database, photo), {
        message: t('photos.saved'),
      }),
    deletePhoto: (photo) =>
      mutate((database) => deletePhotoRow(database, photo.id), {
        message: t('photos.deleted'),
        onUndoExpired: () => deleteFileIfUnreferenced(photo.filePath),
      }),
  };
}
