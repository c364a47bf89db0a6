import { useState, type ReactElement } from 'react';
import { combineUndoWrites, type Database, type UndoWrite } from '@/db/database';
import type { VialEditorData } from '@/db/vialOverview';
import { deleteVial, saveVial } from '@/db/vials';
import { CardList } from '@/design/Card';
import { SwitchRow } from '@/design/SwitchRow';
import { useToday } from '@/features/common/clock';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { useEditor } from '@/features/common/forms/useEditor';
import { useField } from '@/features/common/forms/useField';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { ReconstitutionPanel } from './ReconstitutionPanel';
import { RemainderCard } from './RemainderCard';
import { ReplacedVialSwitch } from './ReplacedVialSwitch';
import { VialFieldsCard } from './VialFieldsCard';
import { createVialSchema, getInitialFields, type VialValues } from './vialForm';

export function VialEditor({ data }: { data: VialEditorData }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { createId } = useServices();
  const mutate = useLogbookMutation();
  const editor = useEditor(createVialSchema(i18n), getInitialFields(i18n, data, useToday()));
  const { compound, vial, replacedVial } = data;
  const [finishesReplacedVial, setFinishesReplacedVial] = useState(true);

  function submitVial(values: VialValues): void {
    const savedVial = { ...values, id: vial?.id ?? createId(), compoundId: compound.id };
    const changedVials =
      replacedVial && finishesReplacedVial
        ? [savedVial, { ...replacedVial.vial, finished: true }]
        : [savedVial];
    const write = (database: Database): UndoWrite =>
      combineUndoWrites(changedVials.map((changedVial) => saveVial(database, changedVial)));
    if (mutate(write, { message: t('vials.saved') })) editor.close();
  }

  function removeVial(id: string): void {
    const message = t('vials.deleted');
    if (mutate((database) => deleteVial(database, id), { message })) editor.close();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('vials.title', { compound: compound.name })}
      submitLabel={t('vials.save')}
      onSubmit={submitVial}
      deleteAction={
        vial ? { label: t('vials.delete'), onPress: () => removeVial(vial.id) } : undefined
      }
    >
      <VialFieldsCard />
      {replacedVial && (
        <ReplacedVialSwitch
          usage={replacedVial}
          value={finishesReplacedVial}
          onChange={setFinishesReplacedVial}
        />
      )}
      <ReconstitutionPanel compoundUnit={compound.unit} />
      <RemainderCard data={data} />
      {vial && <FinishedSwitch />}
    </EditorScreen>
  );
}

function FinishedSwitch(): ReactElement {
  const { t } = useI18n();
  const { value, onChange } = useField<boolean>('finished');
  return (
    <CardList>
      <SwitchRow
        title={t('vials.finished')}
        subtitle={t('vials.finishedHint')}
        value={value}
        onChange={onChange}
      />
    </CardList>
  );
}
