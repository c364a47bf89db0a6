import { useState, type ReactElement } from 'react';
import { getRecordedDate, toRecordedDateTime } from '@/core/calendar';
import type { WeightEntry } from '@/core/model';
import { convertToKg, toDisplayWeight } from '@/core/weightUnits';
import type { Database, UndoWrite } from '@/db/database';
import { updateSettings } from '@/db/settings';
import { deleteWeightEntry, saveWeightEntry } from '@/db/weightEntries';
import { Card } from '@/design/Card';
import { FormDateTimeField } from '@/features/common/forms/dateFields';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { useEditor } from '@/features/common/forms/useEditor';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { useWeightFormat } from './useWeightFormat';
import { WeightField } from './WeightField';
import { createWeightSchema, type WeightValues } from './weightForm';

interface WeightEditorProps {
  /** `null` for a new entry. */
  entry: WeightEntry | null;
  /** Shown for reference in a new entry. */
  latestEntry: WeightEntry | null;
}

export function WeightEditor({ entry, latestEntry }: WeightEditorProps): ReactElement {
  const i18n = useI18n();
  const { t, formatInput } = i18n;
  const { createId } = useServices();
  const { unit: displayUnit } = useWeightFormat();
  const mutate = useLogbookMutation();
  const [openedAt] = useState(() => toRecordedDateTime(new Date()));
  const editor = useEditor(createWeightSchema(i18n), {
    weight: entry ? formatInput(toDisplayWeight(entry.kg, displayUnit)) : '',
    unit: displayUnit,
    measuredAt: entry?.measuredAt ?? openedAt,
  });

  function writeValues(database: Database, { weight, unit, measuredAt }: WeightValues): UndoWrite {
    // Weights show in the unit last typed, so that each comes back as it was entered.
    if (unit !== displayUnit) updateSettings(database, { weightUnit: unit });
    // The field can hold a rounded conversion, which must not replace the stored value.
    const isWeightUnchanged = entry !== null && weight === toDisplayWeight(entry.kg, unit);
    return saveWeightEntry(database, {
      ...(entry ?? { id: createId(), source: 'manual', healthId: null }),
      kg: isWeightUnchanged ? entry.kg : convertToKg(weight, unit),
      measuredAt,
    });
  }

  function saveValues(values: WeightValues): void {
    const entryDate = getRecordedDate(values.measuredAt);
    const confirmation = { message: t('weight.editor.saved'), entryDate };
    if (mutate((database) => writeValues(database, values), confirmation)) editor.close();
  }

  function deleteEntry(id: string): void {
    const confirmation = { message: t('weight.editor.deleted') };
    if (mutate((database) => deleteWeightEntry(database, id), confirmation)) editor.close();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(entry ? 'weight.editor.editTitle' : 'weight.add')}
      submitLabel={t('weight.editor.save')}
      onSubmit={saveValues}
      deleteAction={
        entry
          ? { label: t('weight.editor.delete'), onPress: () => deleteEntry(entry.id) }
          : undefined
      }
    >
      <Card>
        <WeightField entry={entry} latestEntry={latestEntry} />
        <FormDateTimeField name="measuredAt" label={t('weight.editor.when')} />
      </Card>
    </EditorScreen>
  );
}
