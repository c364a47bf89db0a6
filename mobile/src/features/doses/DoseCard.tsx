import type { ReactElement } from 'react';
import { DOSE_STATUSES, DOSE_UNITS } from '@/core/model';
import type { Compound, DoseLog, DoseStatus, DoseUnit } from '@/core/model';
import type { DoseContext } from '@/db/doseContext';
import { Card } from '@/design/Card';
import { FieldRow } from '@/design/Field';
import { SegmentedControl } from '@/design/SegmentedControl';
import { FormDateTimeField } from '@/features/common/forms/dateFields';
import { FormDecimalField } from '@/features/common/forms/textFields';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';
import { AmountNotices } from './AmountNotices';
import { CompoundSwitcher } from './CompoundSwitcher';
import { CountsAsRow } from './CountsAsRow';
import { DoseUnitPicker } from './DoseUnitPicker';
import { FinishVialOffer } from './FinishVialOffer';

interface DoseCardProps {
  compound: Compound;
  compounds: Compound[];
  context: DoseContext;
  storedLog: DoseLog | null;
}

/** What was taken, how much and when. */
export function DoseCard({ compound, compounds, context, storedLog }: DoseCardProps): ReactElement {
  const { t } = useI18n();
  const unit = useField<DoseUnit>('unit');
  const status = useField<DoseStatus>('status');
  const isTaken = status.value === 'taken';

  const unitPicker = (
    <DoseUnitPicker
      accessibilityLabel={t('doses.unit')}
      units={DOSE_UNITS}
      value={unit.value}
      onChange={unit.onChange}
    />
  );

  return (
    <Card>
      <CompoundSwitcher
        compound={compound}
        compounds={compounds}
        context={context}
        showsLastDose={storedLog !== null || !context.isPreviousDoseRecent}
      />
      {storedLog?.status === 'skipped' && (
        <SegmentedControl
          accessibilityLabel={t('doses.status.label')}
          options={DOSE_STATUSES.map((value) => ({ value, label: t(`doses.status.${value}`) }))}
          value={status.value}
          onChange={status.onChange}
        />
      )}
      <FieldRow>
        <FormDecimalField name="amount" label={t('doses.amount')} suffix={unitPicker} />
        <FormDateTimeField name="takenAt" label={t('doses.when')} />
      </FieldRow>
      {isTaken && <AmountNotices context={context} isNewDose={storedLog === null} />}
      <CountsAsRow linkableDoses={context.linkableDoses} linkedDose={context.linkedDose} />
      {isTaken && <FinishVialOffer compound={compound} vialChoices={context.vialChoices} />}
    </Card>
  );
}
