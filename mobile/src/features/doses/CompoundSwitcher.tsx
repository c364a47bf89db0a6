import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Compound } from '@/core/model';
import type { DoseContext } from '@/db/doseContext';
import { Icon } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { useField } from '@/features/common/forms/useField';
import { OptionSheet } from '@/features/common/OptionSheet';
import { describeVial } from '@/features/vials/vialText';
import { useI18n } from '@/i18n/useI18n';
import { useSelectedVial } from './doseForm';

interface CompoundSwitcherProps {
  compound: Compound;
  compounds: Compound[];
  context: DoseContext;
  /** `false` while a notice gives the last dose. */
  showsLastDose: boolean;
}

export function CompoundSwitcher({
  compound,
  compounds,
  context,
  showsLastDose,
}: CompoundSwitcherProps): ReactElement {
  const { t } = useI18n();
  const { onChange } = useField<string>('compoundId');
  const summary = useCompoundSummary(compound, context, showsLastDose);
  const [isOpen, setIsOpen] = useState(false);
  const canSwitch = compounds.length > 1;

  return (
    <View style={styles.row}>
      <ItemRow
        title={compound.name}
        subtitle={summary}
        accessibilityLabel={t('doses.compoundButton', { name: compound.name, summary })}
        leading={<CompoundIcon compound={compound} />}
        trailing={canSwitch && <Icon icon={ChevronDown} color="secondaryText" />}
        onPress={canSwitch ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('doses.compound')}
        options={compounds.map((option) => ({
          value: option.id,
          label: option.name,
          leading: <CompoundIcon compound={option} size="small" />,
        }))}
        value={compound.id}
        onChange={(compoundId) => compoundId !== compound.id && onChange(compoundId)}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

/** The selected vial, else the last dose, else the category. */
function useCompoundSummary(
  { category }: Compound,
  { vialChoices, previousDose }: DoseContext,
  showsLastDose: boolean,
): string {
  const i18n = useI18n();
  const today = useToday();
  const usage = useSelectedVial(vialChoices);
  if (usage) return i18n.t('doses.vial.summary', describeVial(i18n, usage, today));
  if (previousDose === null) return i18n.t('doses.firstDose');
  if (!showsLastDose) return i18n.t(`common.categories.${category}`);
  return i18n.t('doses.lastDose', { dateTime: i18n.formatDateTime(previousDose.takenAt, today) });
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.md },
});
