import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { toRecordedDateTime } from '@/core/calendar';
import { TEMPLATE_KEYS, type TemplateKey } from '@/core/compoundTemplates';
import type { CompoundCategory } from '@/core/model';
import { saveCompound } from '@/db/compounds';
import { TextButton } from '@/design/Button';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { useEditor } from '@/features/common/forms/useEditor';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { CompoundFields } from './CompoundFields';
import { createCompoundSchema, getTemplateValues, type CompoundValues } from './compoundForm';
import { TemplatePicker } from './TemplatePicker';
import { useCompounds } from './useCompounds';

export function NewCompoundScreen(): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { template } = useLocalSearchParams<{ template?: string }>();
  const { createId } = useServices();
  const protocolType = useSettings().protocolType ?? 'other';
  const { data: compounds = [] } = useCompounds();
  const mutate = useLogbookMutation();
  const initialKey = TEMPLATE_KEYS.find((key) => key === template) ?? null;
  const initialValues = { ...getTemplateValues(i18n, initialKey, protocolType), notes: '' };
  const editor = useEditor(createCompoundSchema(i18n), initialValues);
  const { control, getValues, reset, setFocus } = editor.form;
  const [templateKey, name] = useWatch({ control, name: ['templateKey', 'name'] });
  const sameNameCompound = compounds.find(
    (compound) => compound.name.toLowerCase() === name.trim().toLowerCase(),
  );

  function applyTemplate(key: TemplateKey | null, category: CompoundCategory): void {
    const notes = getValues('notes');
    if (key !== null || templateKey !== null) {
      reset(
        { ...getTemplateValues(i18n, key, category), notes },
        { keepDefaultValues: true, keepFieldsRef: true },
      );
    }
    if (key === null) setFocus('name');
  }

  function saveValues(values: CompoundValues, nextScreen: 'schedule' | 'compound'): void {
    const id = createId();
    const compound = { ...values, id, archived: false, createdAt: toRecordedDateTime(new Date()) };
    // No Undo: it would delete the compound from under the screen that opens next.
    const isSaved = mutate((database) => void saveCompound(database, compound), {
      message: t('compounds.editor.saved'),
    });
    if (!isSaved) return;
    editor.close(
      nextScreen === 'schedule'
        ? { pathname: '/schedules/new', params: { compoundId: id } }
        : { pathname: '/compounds/[id]', params: { id } },
    );
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('compounds.editor.newTitle')}
      submitLabel={t('compounds.editor.saveAndSchedule')}
      onSubmit={(values) => saveValues(values, 'schedule')}
      footer={
        <TextButton
          label={t('compounds.editor.saveOnly')}
          onPress={() => editor.submit((values) => saveValues(values, 'compound'))}
          style={styles.saveOnly}
        />
      }
    >
      <TemplatePicker
        initialCategory={initialValues.category === 'other' ? 'glp1' : initialValues.category}
        value={templateKey}
        onChange={applyTemplate}
      />
      <CompoundFields
        followsDefaultZones
        nameHint={
          sameNameCompound &&
          t(`compounds.editor.${sameNameCompound.archived ? 'nameArchived' : 'nameInUse'}`)
        }
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  saveOnly: { alignSelf: 'center' },
});
