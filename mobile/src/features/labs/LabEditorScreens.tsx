import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findLabResult, listLatestLabResults } from '@/db/labResults';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery, useLogbookSnapshot } from '@/features/common/logbookQueries';
import { QueryScreen } from '@/features/common/QueryContent';
import { useI18n } from '@/i18n/useI18n';
import { LabEditor } from './LabEditor';
import { createNewLabFields, getUnitFields, resolveMarker } from './labForm';

function useKnownMarkers() {
  return useLogbookQuery(['knownLabMarkers'], (database) =>
    listLatestLabResults(database, null).map(({ result }) => result),
  );
}

export function NewLabResultScreen(): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const { marker = '' } = useLocalSearchParams<{ marker?: string }>();
  return (
    <QueryScreen title={t('labs.add')} query={useKnownMarkers()}>
      {(knownMarkers) => (
        <LabEditor
          resultId={null}
          initialFields={createNewLabFields(resolveMarker(t, marker), today, knownMarkers)}
          knownMarkers={knownMarkers}
        />
      )}
    </QueryScreen>
  );
}

export function EditLabResultScreen(): ReactElement {
  const { t, formatInput } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resultQuery = useLogbookSnapshot(['labResult', id], (database) =>
    findLabResult(database, id),
  );
  const knownMarkersQuery = useKnownMarkers();
  const title = t('labs.editor.editTitle');
  return (
    <QueryScreen title={title} query={resultQuery}>
      {({ marker, value, unit, drawnOn, note }) => (
        <QueryScreen title={title} query={knownMarkersQuery}>
          {(knownMarkers) => (
            <LabEditor
              resultId={id}
              initialFields={{
                marker: resolveMarker(t, marker),
                isMarkerTyped: false,
                value: formatInput(value),
                ...getUnitFields(marker, unit),
                drawnOn,
                note,
              }}
              knownMarkers={knownMarkers}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
