import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findLatestWeightEntry, findWeightEntry } from '@/db/weightEntries';
import { useI18n } from '@/i18n/useI18n';
import { useLogbookSnapshot } from '../common/logbookQueries';
import { QueryScreen } from '../common/QueryContent';
import { useHistoryStartDate } from '../common/useProAccess';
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
