import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { toLocalDate } from '@/core/calendar';
import { readNewVialData, readVialData } from '@/db/vialOverview';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { QueryScreen } from '@/features/common/QueryContent';
import { useI18n } from '@/i18n/useI18n';
import { VialEditor } from './VialEditor';

export function NewVialScreen(): ReactElement {
  const { compoundId = '' } = useLocalSearchParams<{ compoundId?: string }>();
  return <VialScreen id={compoundId} readData={readNewVialData} />;
}

export function EditVialScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VialScreen id={id} readData={readVialData} />;
}

function VialScreen({ id, readData }: { id: string; readData: typeof readVialData }): ReactElement {
  const { t } = useI18n();
  const query = useLogbookSnapshot(['vialEditor', id], (database) =>
    readData(database, id, toLocalDate(new Date())),
  );
  return (
    <QueryScreen title={t('vials.fallbackTitle')} query={query}>
      {(data) => <VialEditor data={data} />}
    </QueryScreen>
  );
}
