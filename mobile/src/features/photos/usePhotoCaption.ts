import { getRecordedDate, type RecordedDateTime } from '@/core/calendar';
import type { WeightEntry } from '@/core/model';
import { readPhotoRecords } from '@/db/progressPhotos';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { useWeightFormat } from '@/features/weight/useWeightFormat';
import { useI18n } from '@/i18n/useI18n';

export interface PhotoCaption {
  nearestWeight: WeightEntry | null;
  /** The nearest weight, with its date when that is not the photo's. Empty without one. */
  weightText: string;
  /** The doses taken on the photo's date. Empty without any. */
  dosesText: string;
}

/** Describes the logbook around a photo. `null` until it is read. */
export function usePhotoCaption(takenAt: RecordedDateTime): PhotoCaption | null {
  const { t, formatAmount, formatDate } = useI18n();
  const { formatWeight } = useWeightFormat();
  const photoDate = getRecordedDate(takenAt);
  const { data, isPlaceholderData } = useLogbookQuery(['photoRecords', takenAt], (database) =>
    readPhotoRecords(database, takenAt),
  );
  // In a recycled row, placeholder data belongs to another photo.
  if (!data || isPlaceholderData) return null;

  function describeWeight({ kg, measuredAt }: WeightEntry): string {
    const weight = formatWeight(kg);
    const date = getRecordedDate(measuredAt);
    if (date === photoDate) return weight;
    return t('photos.weightOnDate', { weight, date: formatDate(date, 'short', photoDate) });
  }

  const { doses, nearestWeight } = data;
  return {
    nearestWeight,
    weightText: nearestWeight ? describeWeight(nearestWeight) : '',
    dosesText: doses
      .map(({ name, amount, unit }) =>
        t('photos.dose', { name, amount: formatAmount(amount, unit) }),
      )
      .join(t('common.listSeparator')),
  };
}
