import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { deleteLabResult, saveLabResult } from '@/db/labResults';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { useToday } from '@/features/common/clock';
import { FormDateField } from '@/features/common/forms/dateFields';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { FormNoteCard } from '@/features/common/forms/textFields';
import { useEditor } from '@/features/common/forms/useEditor';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { getMarkerName } from './getMarkerName';
import {
  createLabSchema,
  createNewLabFields,
  type KnownMarkers,
  type LabFields,
  type LabValues,
} from './labForm';
import { LabValueFields } from './LabValueFields';
import { MarkerField } from './MarkerField';

interface LabEditorProps {
  /** `null` for a new result. */
  resultId: string | null;
  initialFields: LabFields;
  knownMarkers: KnownMarkers;
}

export function LabEditor({ resultId, initialFields, knownMarkers }: LabEditorProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { createId } = useServices();
  const today = useToday();
  const mutate = useLogbookMutation();
  const editor = useEditor(createLabSchema(i18n), initialFields);

  function saveResult(values: LabValues): boolean {
    const result = { ...values, id: resultId ?? createId() };
    return mutate((database) => saveLabResult(database, result), {
      message: t('labs.editor.saved', { marker: getMarkerName(t, values.marker) }),
      entryDate: values.drawnOn,
    });
  }

  function saveAndClose(values: LabValues): void {
    if (saveResult(values)) editor.close();
  }

  function saveAndClear(values: LabValues): void {
    if (saveResult(values)) editor.form.reset(createNewLabFields('', values.drawnOn, knownMarkers));
  }

  function deleteResult(id: string): void {
    const confirmation = { message: t('labs.editor.deleted') };
    if (mutate((database) => deleteLabResult(database, id), confirmation)) editor.close();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(resultId === null ? 'labs.add' : 'labs.editor.editTitle')}
      submitLabel={t('labs.editor.save')}
      onSubmit={saveAndClose}
      deleteAction={
        resultId === null
          ? undefined
          : { label: t('labs.editor.delete'), onPress: () => deleteResult(resultId) }
      }
    >
      <Card>
        <MarkerField knownMarkers={knownMarkers} />
        <LabValueFields />
        <FormDateField
          name="drawnOn"
          label={t('labs.editor.drawnOn')}
          dateStyle="withYear"
          maxDate={today}
        />
      </Card>
      <FormNoteCard />
      {/* Not in the footer, where the toast of the previous result would cover it. */}
      {resultId === null && (
        <Button
          label={t('labs.editor.saveAndAdd')}
          icon={Plus}
          variant="secondary"
          onPress={() => editor.submit(saveAndClear)}
        />
      )}
    </EditorScreen>
  );
}
