import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Compound } from '@/core/model';
import { Icon } from '@/design/Icon';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { OptionSheet } from '@/features/common/OptionSheet';
import { useI18n } from '@/i18n/useI18n';

interface DoseLegendProps {
  compound: Compound;
  compounds: Compound[];
  onChange: (compoundId: string) => void;
}

/** Names the compound whose doses the chart shows. Among several, it is also the picker. */
export function DoseLegend({ compound, compounds, onChange }: DoseLegendProps): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasChoice = compounds.length > 1;
  const label = t('weight.chart.doses', { compound: compound.name });

  const legend = (
    <Row gap="sm">
      <View style={[styles.dot, { backgroundColor: colors[compound.category] }]} />
      <Text variant="captionStrong" color={hasChoice ? 'accent' : 'secondaryText'}>
        {label}
      </Text>
      {hasChoice && <Icon icon={ChevronDown} color="accent" size={16} />}
    </Row>
  );
  if (!hasChoice) return legend;

  return (
    <>
      <Touchable
        accessibilityLabel={label}
        accessibilityHint={t('weight.chart.chooseCompoundHint')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.picker}
      >
        {legend}
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('weight.chart.chooseCompound')}
        options={compounds.map((option) => ({
          value: option.id,
          label: option.name,
          leading: <CompoundIcon compound={option} />,
        }))}
        value={compound.id}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.full },
  picker: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
