import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { getRecordedDate, getRecordedTime } from '@/core/calendar';
import type { LabResult } from '@/core/model';
import type { TimelineEntry } from '@/db/timeline';
import type { WeightListItem } from '@/db/weightEntries';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { CheckInRow } from '@/features/checkIns/CheckInRow';
import { DoseLogRow } from '@/features/doses/DoseLogRow';
import { formatLabValue } from '@/features/labs/formatLabValue';
import { getMarkerName } from '@/features/labs/getMarkerName';
import { PhotoTimelineRow } from '@/features/photos/PhotoTimelineRow';
import { useWeightFormat } from '@/features/weight/useWeightFormat';
import { useI18n } from '@/i18n/useI18n';

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  const { t } = useI18n();
  switch (entry.type) {
    case 'dose':
      return <DoseLogRow doseLog={entry.doseLog} compound={entry.compound} />;
    case 'checkIn':
      return <CheckInRow checkIn={entry.checkIn} title={t('checkIns.title')} />;
    case 'weight':
      return <WeightTimelineRow entry={entry.entry} previousEntry={entry.previousEntry} />;
    case 'lab':
      return <LabTimelineRow labResult={entry.labResult} />;
    case 'photo':
      return <PhotoTimelineRow photo={entry.photo} />;
  }
}

function WeightTimelineRow({ entry, previousEntry }: WeightListItem): ReactElement {
  const { t, formatDate, formatTime } = useI18n();
  const { formatWeight, formatWeightChange } = useWeightFormat();
  const subtitle = previousEntry
    ? t('timeline.weightChange', {
        change: formatWeightChange(previousEntry.kg, entry.kg),
        date: formatDate(
          getRecordedDate(previousEntry.measuredAt),
          'short',
          getRecordedDate(entry.measuredAt),
        ),
      })
    : t('weight.title');
  return (
    <ItemRow
      title={formatWeight(entry.kg)}
      subtitle={subtitle}
      detail={formatTime(getRecordedTime(entry.measuredAt))}
      leading={<IconTile icon={Scale} />}
      onPress={() => router.navigate({ pathname: '/weight/[id]', params: { id: entry.id } })}
    />
  );
}

function LabTimelineRow({ labResult }: { labResult: LabResult }): ReactElement {
  const i18n = useI18n();
  return (
    <ItemRow
      title={`${getMarkerName(i18n.t, labResult.marker)} · ${formatLabValue(i18n, labResult)}`}
      subtitle={labResult.note || i18n.t('timeline.labResult')}
      subtitleLineCount={2}
      leading={<IconTile icon={TestTube} />}
      trailing={null}
      onPress={() => router.navigate({ pathname: '/labs/[id]', params: { id: labResult.id } })}
    />
  );
}
