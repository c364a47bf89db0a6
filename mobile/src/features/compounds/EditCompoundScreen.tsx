import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Compound } from '@/core/model';
import { findCompound, isUnitLocked, saveCompound } from '@/db/compounds';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { useEditor } from '@/features/common/forms/useEditor';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { QueryScreen } from '@/features/common/QueryContent';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useI18n } from '@/i18n/useI18n';
import { CompoundFields } from './CompoundFields';
import { createCompoundSchema, type CompoundValues } from './compoundForm';

export function EditCompoundScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLogbookSnapshot(['compound', id], (database) => {
    const compound = findCompound(database, id);
    return compound && { compound, hasLockedUnit: isUnitLocked(database, id) };
  });
  return (
    <QueryScreen title={t('compounds.editor.editTitle')} query={query}>
      {(data) => <CompoundEditor {...data} />}
    </QueryScreen>
  );
}

interface CompoundEditorProps {
  compound: Compound;
  hasLockedUnit: boolean;
}

function CompoundEditor({ compound, hasLockedUnit }: CompoundEditorProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const mutate = useLogbookMutation();
  const editor = useEditor(createCompoundSchema(i18n), compound);

  function saveValues(values: CompoundValues): void {
    const isSaved = mutate((database) => saveCompound(database, { ...compound, ...values }), {
      message: t('compounds.editor.saved'),
    });
    if (isSaved) editor.close();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('compounds.editor.editTitle')}
      submitLabel={t('compounds.editor.save')}
      onSubmit={saveValues}
    >
      <CompoundFields isUnitLocked={hasLockedUnit} />
    </EditorScreen>
  );
}
