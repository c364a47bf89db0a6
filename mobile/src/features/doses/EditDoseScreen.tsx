import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { DoseStatus } from '@/core/model';
import { listCompounds } from '@/db/compounds';
import { findDoseLog } from '@/db/doseLogs';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { QueryScreen } from '@/features/common/QueryContent';
import { useI18n } from '@/i18n/useI18n';
import { DoseEditor } from './DoseEditor';
import { getLogFields } from './doseForm';
import type { DoseFieldName } from './useDoseDefaults';

/** A skipped log has no vial yet, so changing it to taken preselects one. */
const PINNED_FIELDS: Record<DoseStatus, DoseFieldName[]> = {
  taken: ['link', 'amount', 'siteZone', 'vialId'],
  skipped: ['link', 'amount'],
};

export function EditDoseScreen(): ReactElement {
  const i18n = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLogbookSnapshot(['doseLog', id], (database) => {
    const doseLog = findDoseLog(database, id);
    if (doseLog === null) return null;
    const compounds = listCompounds(database).filter(
      (compound) => !compound.archived || compound.id === doseLog.compoundId,
    );
    return { doseLog, compounds };
  });

  return (
    <QueryScreen title={i18n.t('doses.editTitle')} query={query}>
      {({ doseLog, compounds }) => (
        <DoseEditor
          storedLog={doseLog}
          initialFields={getLogFields(i18n, doseLog)}
          pinnedFields={PINNED_FIELDS[doseLog.status]}
          compounds={compounds}
        />
      )}
    </QueryScreen>
  );
}
