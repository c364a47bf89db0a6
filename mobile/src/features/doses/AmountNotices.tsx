import History from 'lucide-react-native/icons/history';
import { useEffect, useState, type ReactElement } from 'react';
import { findUnusualAmount } from '@/core/unusualAmount';
import type { DoseContext } from '@/db/doseContext';
import { Notice } from '@/design/Notice';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { useEnteredDose } from './doseForm';

/** "250" is typed through "2" and "25", which must not flash a notice or be announced. */
const TYPING_DELAY_MS = 400;

interface AmountNoticesProps {
  context: DoseContext;
  isNewDose: boolean;
}

/** Facts about the amount and the previous dose. They never block a save and never advise. */
export function AmountNotices({ context, isNewDose }: AmountNoticesProps): ReactElement {
  const { t, formatAmount, formatDateTime } = useI18n();
  const today = useToday();
  const unusualMessage = useDebouncedValue(useUnusualAmountMessage(context), TYPING_DELAY_MS);
  const { previousDose, isPreviousDoseRecent, previousStep } = context;
  return (
    <>
      {isNewDose && isPreviousDoseRecent && previousDose && (
        <Notice
          icon={History}
          message={t('doses.lastDose', { dateTime: formatDateTime(previousDose.takenAt, today) })}
        />
      )}
      {isNewDose && previousStep && (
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
