import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { Compound } from '@/core/model';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import { hasOccurrenceBefore } from '@/core/schedulePreview';
import { listTitrationStages } from '@/core/titration';
import type { Database, UndoWrite } from '@/db/database';
import {
  createSchedule,
  deleteSchedule,
  updateSchedule,
  type ScheduleDraft,
  type TrackingStart,
} from '@/db/scheduleWrites';
import { useToday } from '@/features/common/clock';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { useEditor } from '@/features/common/forms/useEditor';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useRequestReminderPermission } from '@/features/reminders/useReminderPermission';
import { useI18n } from '@/i18n/useI18n';
import { OtherSchedulesNotice } from './OtherSchedulesNotice';
import { PastDosesSheet } from './PastDosesSheet';
import { RecurrenceCard } from './RecurrenceCard';
import { ScheduleEndCard } from './ScheduleEndCard';
import {
  createScheduleSchema,
  getNewScheduleInput,
  getScheduleInput,
  parseValidParts,
  type ScheduleInput,
  type ScheduleValues,
} from './scheduleForm';
import { SchedulePreview } from './SchedulePreview';
import { TitrationCard } from './TitrationCard';

interface ScheduleEditorProps {
  compound: Compound;
  /** `null` for a new schedule. */
  details: ScheduleDetails | null;
}

export function ScheduleEditor({ compound, details }: ScheduleEditorProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const today = useToday();
  const { createId } = useServices();
  const mutate = useLogbookMutation();
  const requestReminderPermission = useRequestReminderPermission();
  const [draftWithPastDoses, setDraftWithPastDoses] = useState<ScheduleDraft | null>(null);
  const editor = useEditor(
    createScheduleSchema(i18n),
    details ? getScheduleInput(i18n, details) : getNewScheduleInput(compound, today),
  );
  const { control, trigger } = editor.form;
  const input = useWatch({ control, compute: (values: ScheduleInput) => values });
  const { isSubmitted } = useFormState({ control });
  const { recurrence, amount, steps } = parseValidParts(i18n, input);

  // The form validates only the changed field again, but a new type or date can fix another one.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [input, isSubmitted, trigger]);

  function buildDraft({ steps: stepValues, isPaused, ...fields }: ScheduleValues): ScheduleDraft {
    const id = details?.schedule.id ?? createId();
    return {
      schedule: { ...fields, id, compoundId: compound.id, active: !isPaused },
      titrationSteps: stepValues.map((step) => ({ ...step, id: createId(), scheduleId: id })),
    };
  }

  function saveDraft(draft: ScheduleDraft, trackingStart: TrackingStart): void {
    const write = (database: Database): UndoWrite =>
      details
        ? updateSchedule(database, draft, today)
        : createSchedule(database, draft, { trackingStart, today });
    if (editor.isClosing() || !mutate(write, { message: t('schedules.saved') })) return;
    if (draft.schedule.remindersOn && draft.schedule.active) void requestReminderPermission();
    editor.close();
  }

  function submitValues(values: ScheduleValues): void {
    const draft = buildDraft(values);
    if (details === null && hasOccurrenceBefore(values, today)) setDraftWithPastDoses(draft);
    else saveDraft(draft, 'today');
  }

  function answerPastDoses(trackingStart: TrackingStart): void {
    setDraftWithPastDoses(null);
    if (draftWithPastDoses) saveDraft(draftWithPastDoses, trackingStart);
  }

  function deleteEntry(id: string): void {
    const confirmation = { message: t('schedules.deleted') };
    if (mutate((database) => deleteSchedule(database, id), confirmation)) editor.close();
  }

  const { startDate, isPaused } = input;
  return (
    <EditorScreen
      editor={editor}
      title={t('schedules.titleWithCompound', { name: compound.name })}
      submitLabel={t('schedules.save')}
      onSubmit={submitValues}
      deleteAction={
        details
          ? { label: t('schedules.delete'), onPress: () => deleteEntry(details.schedule.id) }
          : undefined
      }
    >
      {details === null && <OtherSchedulesNotice compoundId={compound.id} />}
      <RecurrenceCard
        unit={compound.unit}
        hasSteps={input.steps.length > 0}
        onRemindersEnabled={requestReminderPermission}
      />
      <TitrationCard
        input={input}
        stages={listTitrationStages({ startDate, amount }, steps, today)}
        unit={compound.unit}
      />
      <SchedulePreview
        recurrence={recurrence}
        amount={amount}
        steps={steps}
        unit={compound.unit}
        isPaused={isPaused}
        isNew={details === null}
      />
      <ScheduleEndCard startDate={startDate} canPause={details !== null} />
      <PastDosesSheet
        isVisible={draftWithPastDoses !== null}
        startDate={startDate}
        onAnswer={answerPastDoses}
        onClose={() => setDraftWithPastDoses(null)}
      />
    </EditorScreen>
  );
}
