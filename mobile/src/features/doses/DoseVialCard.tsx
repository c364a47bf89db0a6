import { useState, type ReactElement } from 'react';
import type { Compound, Vial } from '@/core/model';
import { calculateVialDraw, RECONSTITUTION_FRACTION_DIGITS } from '@/core/reconstitution';
import type { VialChoice } from '@/db/doseContext';
import { CardList } from '@/design/Card';
import { ItemRow } from '@/design/ItemRow';
import { useToday } from '@/features/common/clock';
import { useField } from '@/features/common/forms/useField';
import { OptionSheet } from '@/features/common/OptionSheet';
import { VialIcon } from '@/features/vials/VialIcon';
import { describeVial, formatVialSize } from '@/features/vials/vialText';
import { useI18n } from '@/i18n/useI18n';
import { AddVialRow } from './AddVialRow';
import { useEnteredDose, useNeedsNewVial, useSelectedVial } from './doseForm';

const NO_VIAL_KEY = 'none';

interface DoseVialCardProps {
  compound: Compound;
  vialChoices: VialChoice[];
}

export function DoseVialCard({ compound, vialChoices }: DoseVialCardProps): ReactElement | null {
  const needsNewVial = useNeedsNewVial(compound, vialChoices);
  const selectedVial = useSelectedVial(vialChoices)?.vial;
  // With an open vial selected, `FinishVialOffer` has the row, above the body map.
  const offersNewVial = needsNewVial && (!selectedVial || selectedVial.finished);
  if (vialChoices.length === 0 && !offersNewVial) return null;
  return (
    <CardList>
      {vialChoices.length > 0 && <VialPickerRow compound={compound} vialChoices={vialChoices} />}
      {offersNewVial && <AddVialRow compoundId={compound.id} />}
    </CardList>
  );
}

function VialPickerRow({ compound, vialChoices }: DoseVialCardProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const today = useToday();
  const { value: vialId, onChange } = useField<string | null>('vialId');
  const vial = useSelectedVial(vialChoices)?.vial;
  const drawText = useDrawText(vial);
  const [isOpen, setIsOpen] = useState(false);
  const vialOptions = vialChoices.map((usage) => ({
    value: usage.vial.id,
    label: formatVialSize(i18n, usage.vial),
    subtitle: t('doses.vial.option', describeVial(i18n, usage, today)),
  }));

  return (
    <>
      <ItemRow
        title={
          vial
            ? t('doses.vial.selected', { size: formatVialSize(i18n, vial) })
            : t('doses.vial.none')
        }
        subtitle={drawText}
        leading={<VialIcon color={vial ? compound.category : 'secondaryText'} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('doses.vial.title')}
        options={[...vialOptions, { value: NO_VIAL_KEY, label: t('doses.vial.none') }]}
        value={vialId ?? NO_VIAL_KEY}
        onChange={(key) => onChange(key === NO_VIAL_KEY ? null : key)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function useDrawText(vial: Vial | undefined): string | undefined {
  const { t, formatFixed } = useI18n();
  const dose = useEnteredDose();
  const draw = vial && dose && calculateVialDraw(vial, dose);
  if (!draw) return undefined;
  return t('doses.vial.draw', {
    volume: formatFixed(draw.volumeMl, RECONSTITUTION_FRACTION_DIGITS),
    units: formatFixed(draw.syringeUnits, RECONSTITUTION_FRACTION_DIGITS),
  });
}
