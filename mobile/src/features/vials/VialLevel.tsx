import type { ReactElement } from 'react';
import type { TrackedSchedule } from '@/core/dueDoses';
import type { CompoundCategory } from '@/core/model';
import { calculateVialCoverage } from '@/core/vialCoverage';
import { getVialContent, type VialRemainder, type VialSize } from '@/core/vialRemainder';
import { Column } from '@/design/Layout';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { formatRemainder, formatUnknownReason, REMAINDER_DISPLAY_DIGITS } from './vialText';

interface VialLevelProps {
  vial: VialSize;
  remainder: VialRemainder;
  category: CompoundCategory;
  /** The schedules that will draw from the vial. */
  schedules: TrackedSchedule[];
}

/** The bar of what is left and the scheduled doses that it covers, or why that is unknown. */
export function VialLevel({ vial, remainder, category, schedules }: VialLevelProps): ReactElement {
  const i18n = useI18n();
  const caption = useLevelCaption(vial, remainder, schedules);
  return (
    <Column gap="sm">
      {remainder.type === 'known' && (
        <ProgressBar
          fraction={remainder.amount / getVialContent(vial).amount}
          color={category}
          accessibilityLabel={formatRemainder(i18n, vial, remainder)}
        />
      )}
      {caption !== null && (
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      )}
    </Column>
  );
}

function useLevelCaption(
  vial: VialSize,
  remainder: VialRemainder,
  schedules: TrackedSchedule[],
): string | null {
  const i18n = useI18n();
  const { t, formatAmount, formatDate } = i18n;
  const today = useToday();

  if (remainder.type === 'unknown') return formatUnknownReason(i18n, vial, remainder);
  if (remainder.amount < 0) {
    const { unit } = getVialContent(vial);
    const amount = formatAmount(-remainder.amount, unit, REMAINDER_DISPLAY_DIGITS);
    return t('vials.remainder.overdrawn', { amount });
  }
  if (remainder.amount === 0) return null;

  const remainingAmount = remainder.amount;
  const coverage = calculateVialCoverage({ vial, remainingAmount, schedules, today });
  if (coverage === null) return null;
  if (coverage.lastDate === null) return t('vials.coverage.none');
  const date = formatDate(coverage.lastDate, 'short', today);
  return coverage.runsOut
    ? t('vials.coverage.dosesLeft', { count: coverage.doseCount, date })
    : t('vials.coverage.all', { date });
}
