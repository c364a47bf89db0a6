import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Compound } from '@/core/model';
import { isEmptiedByDose, isExceededByDose } from '@/core/vialRemainder';
import type { VialChoice } from '@/db/doseContext';
import { Divider } from '@/design/Card';
import { SwitchRow } from '@/design/SwitchRow';
import { spacing } from '@/design/tokens';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';
import { AddVialRow } from './AddVialRow';
import { useEnteredDose, useNeedsNewVial, useSelectedVial } from './doseForm';

interface FinishVialOfferProps {
  compound: Compound;
  vialChoices: VialChoice[];
}

/** Appears when the selected vial is open and will be empty after this dose. */
export function FinishVialOffer({
  compound,
  vialChoices,
}: FinishVialOfferProps): ReactElement | null {
  const { t } = useI18n();
  const usage = useSelectedVial(vialChoices);
  const needsNewVial = useNeedsNewVial(compound, vialChoices);
  const dose = useEnteredDose();
  const { value: finishedVialId, onChange } = useField<string | null>('finishedVialId');
  if (!usage || !dose || usage.vial.finished || !isEmptiedByDose(usage, dose)) return null;

  return (
    <View style={styles.offer}>
      <Divider />
      <SwitchRow
        title={t('doses.vial.finish')}
        subtitle={t(
          isExceededByDose(usage, dose) ? 'doses.vial.exceededByDose' : 'doses.vial.emptiedByDose',
        )}
        value={finishedVialId === usage.vial.id}
        onChange={(isFinished) => onChange(isFinished ? usage.vial.id : null)}
      />
      {needsNewVial && <AddVialRow compoundId={compound.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginBottom: -spacing.md },
});
