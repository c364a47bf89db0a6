import { deleteLogbook, purgeDeletedContent } from '@/db/deleteLogbook';
import type { Services } from '@/services/Services';

/**
 * Throws, with nothing deleted, if the rows cannot be deleted. Every later step runs even if
 * another fails; the result holds their errors.
 */
export async function deleteAllData({
  database,
  photos,
  fileExchange,
  flags,
  notifications,
}: Pick<Services, 'database' | 'photos' | 'fileExchange' | 'flags' | 'notifications'>): Promise<
  unknown[]
> {
  deleteLogbook(database);
  const results = await Promise.allSettled(
    [
      () => purgeDeletedContent(database),
      () => photos.listFileNames().forEach((fileName) => photos.deleteFile(fileName)),
      () => fileExchange.clearCache(),
      () => flags.clear(),
      () => notifications.removeAll(),
    ].map(async (runStep) => runStep()),
  );
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
}
