import type { ReactElement } from 'react';
import { getRecordedDate } from '@/core/calendar';
import { countDaysSinceDose, findRotationConflict, type SiteDose } from '@/core/siteRotation';
import { Notice } from '@/design/Notice';
import { useToday } from '@/features/common/clock';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { useDoseValue } from './doseForm';
import { formatZoneUse } from './zoneText';

/** Advisory only: it never disables the save button. */
export function RotationWarning({ siteDoses }: { siteDoses: SiteDose[] }): ReactElement | null {
  const i18n = useI18n();
  const today = useToday();
  const { rotationDays } = useSettings();
  const siteZone = useDoseValue('siteZone');
  const takenAt = useDoseValue('takenAt');
  const conflict = findRotationConflict(siteDoses, { siteZone, takenAt, rotationDays });
  if (siteZone === null || conflict === null) return null;

  const date = getRecordedDate(takenAt);
  return (
    <Notice
      tone="warning"
      title={formatZoneUse(i18n, 'warning', {
        zone: siteZone,
        ageDays: countDaysSinceDose(conflict, date),
        isDoseToday: date === today,
      })}
      message={i18n.t('doses.site.withinWindow', { dayCount: rotationDays })}
    />
  );
}
