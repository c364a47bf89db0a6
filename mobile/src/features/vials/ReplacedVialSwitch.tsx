import type { ReactElement } from 'react';
import { calculateVialRemainder, type VialUsage } from '@/core/vialRemainder';
import { CardList } from '@/design/Card';
import { SwitchRow } from '@/design/SwitchRow';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { describeVial } from './vialText';

interface ReplacedVialSwitchProps {
  usage: VialUsage;
  value: boolean;
  onChange: (isFinished: boolean) => void;
}

/** Offers to finish the open vial that a new one replaces. */
export function ReplacedVialSwitch({ usage, ...toggle }: ReplacedVialSwitchProps): ReactElement {
  const i18n = useI18n();
  const today = useToday();
  const { vial, doseTotals } = usage;
  const remainder = calculateVialRemainder(vial, doseTotals);
  return (
    <CardList>
      <SwitchRow
        title={i18n.t('vials.finishPrevious')}
        subtitle={i18n.t('doses.vial.option', describeVial(i18n, { vial, remainder }, today))}
        {...toggle}
      />
    </CardList>
  );
}
