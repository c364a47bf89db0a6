import { router } from 'expo-router';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { getRecordedDate, getRecordedTime } from '@/core/calendar';
import type { Compound, DoseLog } from '@/core/model';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { useToday } from '@/features/common/clock';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { useI18n } from '@/i18n/useI18n';

interface DoseLogRowProps {
  doseLog: DoseLog;
  compound: Pick<Compound, 'name' | 'category' | 'rotationZones'>;
  /** The title's first part: `compound` in a list of one day, `day` in a list of one compound. */
  titledBy?: 'compound' | 'day';
}

/** Opens the log for editing. */
export function DoseLogRow({
  doseLog,
  compound,
  titledBy = 'compound',
}: DoseLogRowProps): ReactElement {
  const { t, formatAmount, formatDay, formatTime } = useI18n();
  const today = useToday();
  const { id, amount, unit, takenAt, siteZone, note, status } = doseLog;
  const isSkipped = status === 'skipped';
  const subject =
    titledBy === 'day'
      ? formatDay(getRecordedDate(takenAt), today, 'shortWithWeekday')
      : compound.name;
  const subtitleParts = [
    isSkipped && t('doses.status.skipped'),
    siteZone && t(`common.zones.${siteZone}`),
    note && t('doses.row.note', { note: note.replace(/\s+/g, ' ') }),
  ];

  return (
    <ItemRow
      title={t('doses.row.title', { subject, amount: formatAmount(amount, unit) })}
      titleColor={isSkipped ? 'secondaryText' : undefined}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      subtitleLineCount={2}
      detail={formatTime(getRecordedTime(takenAt))}
      leading={
        isSkipped ? (
          <IconTile icon={SkipForward} color="secondaryText" />
        ) : (
          <CompoundIcon compound={compound} />
        )
      }
      onPress={() => router.navigate({ pathname: '/doses/[id]', params: { id } })}
    />
  );
}
