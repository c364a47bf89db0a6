import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findCompound } from '@/db/compounds';
import { findSchedule } from '@/db/schedules';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { QueryScreen } from '@/features/common/QueryContent';
import { useI18n } from '@/i18n/useI18n';
import { ScheduleEditor } from './ScheduleEditor';

export function NewScheduleScreen(): ReactElement {
  const { t } = useI18n();
  const { compoundId = '' } = useLocalSearchParams<{ compoundId?: string }>();
  const query = useLogbookSnapshot(['compound', compoundId], (database) =>
    findCompound(database, compoundId),
  );
  return (
    <QueryScreen title={t('schedules.title')} query={query}>
      {(compound) => <ScheduleEditor compound={compound} details={null} />}
    </QueryScreen>
  );
}

export function EditScheduleScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLogbookSnapshot(['schedule', id], (database) => findSchedule(database, id));
  return (
    <QueryScreen title={t('schedules.title')} query={query}>
      {(details) => <ScheduleEditor compound={details.compound} details={details} />}
    </QueryScreen>
  );
}
