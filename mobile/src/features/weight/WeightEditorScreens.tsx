import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findLatestWeightEntry, findWeightEntry } from '@/db/weightEntries';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { QueryScreen } from '@/features/common/QueryContent';
import { useHistoryStartDate } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { WeightEditor } from './WeightEditor';

export function NewWeightScreen(): ReactElement {
  const { t } = useI18n();
  const startDate = useHistoryStartDate();
  const query = useLogbookSnapshot(['latestWeight'], (database) => ({
    latestEntry: findLatestWeightEntry(database, startDate),
  }));
  return (
    <QueryScreen title={t('weight.add')} query={query}>
      {({ latestEntry }) => <WeightEditor entry={null} latestEntry={latestEntry} />}
    </QueryScreen>
  );
}

export function EditWeightScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLogbookSnapshot(['weight', id], (database) => findWeightEntry(database, id));
  return (
    <QueryScreen title={t('weight.editor.editTitle')} query={query}>
      {(entry) => <WeightEditor entry={entry} latestEntry={null} />}
    </QueryScreen>
  );
}
