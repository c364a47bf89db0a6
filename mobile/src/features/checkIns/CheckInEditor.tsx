import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { z } from 'zod/v3';
import type { LocalDate } from '@/core/calendar';
import { CHECK_IN_METRICS, type CheckIn } from '@/core/model';
import { deleteCheckIn, saveCheckIn } from '@/db/checkIns';
import { TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Row } from '@/design/Layout';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { createNoteSchema } from '@/features/common/forms/fieldSchemas';
import { FormNoteCard } from '@/features/common/forms/textFields';
import { useEditor } from '@/features/common/forms/useEditor';
import { useLogbookMutation, useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useSettings } from '@/features/common/useSettings';
import type { I18n } from '@/i18n/createI18n';
import { useI18n } from '@/i18n/useI18n';
import { CheckInDayHeading } from './CheckInDayHeading';
import { ScoreField } from './ScoreField';

const DEFAULT_SCORE = 3;

function createCheckInSchema(i18n: I18n) {
  return z.object({
    energy: z.number(),
    mood: z.number(),
    sleep: z.number(),
    libido: z.number(),
    morningErection: z.number(),
    note: createNoteSchema(i18n),
  });
}

type CheckInValues = z.output<ReturnType<typeof createCheckInSchema>>;

interface CheckInEditorProps {
  day: LocalDate;
  checkIn: CheckIn | null;
}

export function CheckInEditor({ day, checkIn }: CheckInEditorProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { createId } = useServices();
  const { tracksMorningErection } = useSettings();
  const mutate = useLogbookMutation();
  const updateSettings = useUpdateSettings();
  const [hasMorningErection, setHasMorningErection] = useState(
    checkIn ? checkIn.morningErection !== null : tracksMorningErection,
  );
  const editor = useEditor(createCheckInSchema(i18n), {
    energy: checkIn?.energy ?? DEFAULT_SCORE,
    mood: checkIn?.mood ?? DEFAULT_SCORE,
    sleep: checkIn?.sleep ?? DEFAULT_SCORE,
    libido: checkIn?.libido ?? DEFAULT_SCORE,
    morningErection: checkIn?.morningErection ?? DEFAULT_SCORE,
    note: checkIn?.note ?? '',
  });

  function saveValues(values: CheckInValues): void {
    const morningErection = hasMorningErection ? values.morningErection : null;
    const row = { ...values, id: createId(), day, morningErection };
    const confirmation = { message: t('checkIns.saved'), entryDate: day };
    if (mutate((database) => saveCheckIn(database, row), confirmation)) editor.close();
  }

  function deleteEntry(id: string): void {
    const confirmation = { message: t('checkIns.deleted') };
    if (mutate((database) => deleteCheckIn(database, id), confirmation)) editor.close();
  }

  function toggleMorningErection(): void {
    const isTracked = !hasMorningErection;
    if (updateSettings({ tracksMorningErection: isTracked })) setHasMorningErection(isTracked);
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('checkIns.title')}
      submitLabel={t('checkIns.save')}
      onSubmit={saveValues}
      deleteAction={
        checkIn
          ? { label: t('checkIns.delete'), onPress: () => deleteEntry(checkIn.id) }
          : undefined
      }
    >
      <CheckInDayHeading day={day} />
      <Card>
        {CHECK_IN_METRICS.filter(
          (metric) => metric !== 'morningErection' || hasMorningErection,
        ).map((metric) => (
          <ScoreField key={metric} metric={metric} />
        ))}
        <Row>
          <TextButton
            label={t(
              hasMorningErection ? 'checkIns.notApplicable' : 'checkIns.trackMorningErection',
            )}
            icon={hasMorningErection ? undefined : Plus}
            onPress={toggleMorningErection}
          />
        </Row>
      </Card>
      <FormNoteCard />
    </EditorScreen>
  );
}
