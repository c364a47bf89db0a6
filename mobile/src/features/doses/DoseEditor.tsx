import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { getRecordedDate } from '@/core/calendar';
import type { Compound, DoseLog } from '@/core/model';
import { isEmptiedByDose } from '@/core/vialRemainder';
import { combineUndoWrites } from '@/db/database';
import { readDoseContext } from '@/db/doseContext';
import { deleteDoseLog, saveDoseLog } from '@/db/doseLogs';
import { saveVial } from '@/db/vials';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { FormNoteCard } from '@/features/common/forms/textFields';
import { useEditor } from '@/features/common/forms/useEditor';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { QueryContent } from '@/features/common/QueryContent';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useI18n } from '@/i18n/useI18n';
import { DoseCard } from './DoseCard';
import { createDoseSchema, toDoseLog, type DoseFields, type DoseValues } from './doseForm';
import { DoseVialCard } from './DoseVialCard';
import { RotationWarning } from './RotationWarning';
import { SiteCard } from './SiteCard';
import { useDoseDefaults, type DoseFieldName } from './useDoseDefaults';

interface DoseEditorProps {
  /** `null` for a new dose. */
  storedLog: DoseLog | null;
  initialFields: DoseFields;
  pinnedFields: DoseFieldName[];
  /** The compounds to switch between. They include that of `initialFields`. */
  compounds: Compound[];
}

export function DoseEditor({
  storedLog,
  initialFields,
  pinnedFields,
  compounds,
}: DoseEditorProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const mutate = useLogbookMutation();
  const editor = useEditor(createDoseSchema(i18n), initialFields);
  useDoseDefaults({ form: editor.form, compounds, pinnedFields });

  const { id } = initialFields;
  const [compoundId, takenAt, link, status] = useWatch({
    control: editor.form.control,
    name: ['compoundId', 'takenAt', 'link', 'status'],
  });
  const compound = compounds.find((candidate) => candidate.id === compoundId);
  const contextQuery = useLogbookQuery(['doseContext', id, compoundId, takenAt, link], (database) =>
    readDoseContext(database, { id, compoundId, takenAt, link }),
  );
  const isTaken = status === 'taken';

  function saveDose(values: DoseValues): void {
    if (!compound) return;
    const doseLog = toDoseLog(values);
    const usage = contextQuery.data?.vialChoices.find(({ vial }) => vial.id === doseLog.vialId);
    const vialToFinish =
      usage?.vial.id === values.finishedVialId && isEmptiedByDose(usage, doseLog) && usage.vial;
    const loggedKey = vialToFinish ? 'doses.loggedAndFinished' : 'doses.logged';
    const isSaved = mutate(
      (database) =>
        combineUndoWrites([
          saveDoseLog(database, doseLog),
          ...(vialToFinish ? [saveVial(database, { ...vialToFinish, finished: true })] : []),
        ]),
      {
        message: storedLog ? t('doses.updated') : t(loggedKey, { compound: compound.name }),
        entryDate: getRecordedDate(doseLog.takenAt),
      },
    );
    if (isSaved) editor.close();
  }

  function deleteDose(): void {
    const message = t('doses.deleted');
    if (mutate((database) => deleteDoseLog(database, id), { message })) editor.close();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(storedLog ? 'doses.editTitle' : 'doses.newTitle')}
      submitLabel={t('doses.save')}
      onSubmit={saveDose}
      deleteAction={storedLog ? { label: t('doses.delete'), onPress: deleteDose } : undefined}
      footer={
        isTaken && contextQuery.data && <RotationWarning siteDoses={contextQuery.data.siteDoses} />
      }
    >
      <QueryContent query={contextQuery}>
        {(context) =>
          compound && (
            <>
              <DoseCard
                compound={compound}
                compounds={compounds}
                context={context}
                storedLog={storedLog}
              />
              {isTaken && <SiteCard compound={compound} siteDoses={context.siteDoses} />}
              {isTaken && <DoseVialCard compound={compound} vialChoices={context.vialChoices} />}
              <FormNoteCard />
            </>
          )
        }
      </QueryContent>
    </EditorScreen>
  );
}
