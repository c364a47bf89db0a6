import { and, asc, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { getRecordedDate, type RecordedDateTime } from '@/core/calendar';
import type { Compound, DoseLog, ProgressPhoto, WeightEntry } from '@/core/model';
import { isInRange } from './conditions';
import type { Database, UndoWrite } from './database';
import { isBeforeCursor, type Page } from './paging';
import { deleteRow, findRow, saveRow } from './rows';
import { compounds, doseLogs, progressPhotos, weightEntries } from './schema';

export const PHOTO_PAGE_SIZE = 30;

export type PhotoCursor = Pick<ProgressPhoto, 'takenAt' | 'id'>;
export type PhotoDose = Pick<DoseLog, 'id' | 'amount' | 'unit'> & Pick<Compound, 'name'>;

/** What the logbook holds around a photo. */
export interface PhotoRecords {
  /** The doses taken on the photo's date. */
  doses: PhotoDose[];
  nearestWeight: WeightEntry | null;
}

export function findPhoto(database: Database, id: string): ProgressPhoto | null {
  return findRow(database, progressPhotos, id);
}

export function savePhotoRow(database: Database, photo: ProgressPhoto): UndoWrite {
  return saveRow(database, progressPhotos, photo);
}

/** The caller deletes the file once the undo has expired. */
export function deletePhotoRow(database: Database, id: string): UndoWrite {
  return deleteRow(database, progressPhotos, id);
}

/** Newest first. `cursor` is the last photo of the previous page. */
export function readPhotoPage(
  database: Database,
  cursor: PhotoCursor | null,
): Page<ProgressPhoto, PhotoCursor> {
  const { takenAt, id } = progressPhotos;
  const items = database
    .select()
    .from(progressPhotos)
    .where(cursor ? isBeforeCursor([takenAt, id], [cursor.takenAt, cursor.id]) : undefined)
    .orderBy(desc(takenAt), desc(id))
    .limit(PHOTO_PAGE_SIZE)
    .all();
  return { items, nextCursor: items[PHOTO_PAGE_SIZE - 1] ?? null };
}

export function findOutermostPhoto(
  database: Database,
  end: 'oldest' | 'newest',
): ProgressPhoto | null {
  const order = end === 'oldest' ? asc : desc;
  const [photo] = database
    .select()
    .from(progressPhotos)
    .orderBy(order(progressPhotos.takenAt), order(progressPhotos.id))
    .limit(1)
    .all();
  return photo ?? null;
}

/**
 * The oldest photo, then the photo `photoId`, or the newest if that is `undefined` or the oldest.
 * Returns `null` with fewer than two photos.
 */
export function findComparisonPair(
  database: Database,
  photoId: string | undefined,
): [ProgressPhoto, ProgressPhoto] | null {
  const oldest = findOutermostPhoto(database, 'oldest');
  const newest = findOutermostPhoto(database, 'newest');
  if (!oldest || !newest || oldest.id === newest.id) return null;
  if (photoId === undefined || photoId === oldest.id) return [oldest, newest];
  return [oldest, findPhoto(database, photoId) ?? newest];
}

/** The `fileNames` that no photo refers to. One JSON parameter holds any number of them. */
export function listUnreferencedFileNames(database: Database, fileNames: string[]): string[] {
  const rows = database.all<{ value: string }>(sql`
    SELECT value FROM json_each(${JSON.stringify(fileNames)})
    WHERE value NOT IN (SELECT ${progressPhotos.filePath} FROM ${progressPhotos})
  `);
  return rows.map((row) => row.value);
}

function listDosesOfDay(database: Database, takenAt: RecordedDateTime): PhotoDose[] {
  const date = getRecordedDate(takenAt);
  return database
    .select({
      id: doseLogs.id,
      amount: doseLogs.amount,
      unit: doseLogs.unit,
      name: compounds.name,
    })
    .from(doseLogs)
    .innerJoin(compounds, eq(compounds.id, doseLogs.compoundId))
    .where(
      and(
        isInRange(doseLogs.takenAt, { fromDate: date, toDate: date }),
        eq(doseLogs.status, 'taken'),
      ),
    )
    .orderBy(asc(doseLogs.takenAt))
    .all();
}

function findNearestWeight(database: Database, takenAt: RecordedDateTime): WeightEntry | null {
  const { measuredAt } = weightEntries;
  const selectWeights = () => database.select().from(weightEntries).limit(1);
  const [earlier] = selectWeights().where(lte(measuredAt, takenAt)).orderBy(desc(measuredAt)).all();
  const [later] = selectWeights().where(gt(measuredAt, takenAt)).orderBy(asc(measuredAt)).all();
  if (!earlier || !later) return earlier ?? later ?? null;
  const getDistance = (entry: WeightEntry) =>
    Math.abs(Date.parse(entry.measuredAt) - Date.parse(takenAt));
  return getDistance(later) < getDistance(earlier) ? later : earlier;
}

export function readPhotoRecords(database: Database, takenAt: RecordedDateTime): PhotoRecords {
  return {
    doses: listDosesOfDay(database, takenAt),
    nearestWeight: findNearestWeight(database, takenAt),
  };
}
