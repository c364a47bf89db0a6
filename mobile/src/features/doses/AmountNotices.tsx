import { useEffect, useState, type ReactElement } from 'react';
import { findUnusualAmount } from '@/core/unusualAmount';
import type { DoseContext } from '@/db/doseContext';
import { Notice } from '@/design/Notice';
import { useI18n } from '@/i18n/useI18n';
import { useEnteredDose } from './doseForm';

/** "250" is typed through "2" and "25", which must not flash a notice or be announced. */
const TYPING_DELAY_MS = 400;

interface AmountNoticesProps {
  context: DoseContext;
  showsNewStep: boolean;
}

/** Facts about the amount. They never block a save and never advise. */
export function AmountNotices({ context, showsNewStep }: AmountNoticesProps): ReactElement {
  const { t, formatAmount } = useI18n();
  const unusualMessage = useDebouncedValue(useUnusualAmountMessage(context), TYPING_DELAY_MS);
  const { previousStep } = context;
  return (
    <>
      {showsNewStep && previousStep && (
        <Notice
          message={t('doses.notices.newStep', {
            amount: formatAmount(previousStep.amount, previousStep.unit),
          })}
        />
      )}
      {unusualMessage !== null && <Notice tone="warning" message={unusualMessage} />}
    </>
  );
}

function useUnusualAmountMessage({ linkedDose, previousDose }: DoseContext): string | null {
  const { t, formatAmount, formatNumber } = useI18n();
  const dose = useEnteredDose();
  const scheduled = linkedDose && { amount: linkedDose.amount, unit: linkedDose.compound.unit };
  const unusualAmount = dose && findUnusualAmount(dose, { scheduled, previous: previousDose });
  if (unusualAmount === null) return null;
  const { direction, referenceType, reference, factor } = unusualAmount;
  return t(`doses.notices.${direction}.${referenceType}`, {
    factor: formatNumber(factor, 1),
    amount: formatAmount(reference.amount, reference.unit),
  });
}

function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
