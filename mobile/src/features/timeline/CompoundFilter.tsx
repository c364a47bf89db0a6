import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/design/Icon';
import { IconTile } from '@/design/IconTile';
import { Text } from '@/design/Text';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { OptionSheet } from '@/features/common/OptionSheet';
import { useCompounds } from '@/features/compounds/useCompounds';
import { useI18n } from '@/i18n/useI18n';

const ALL_COMPOUNDS = 'all';

interface CompoundFilterProps {
  compoundId: string | null;
  onChange: (compoundId: string | null) => void;
}

export function CompoundFilter({ compoundId, onChange }: CompoundFilterProps): ReactElement | null {
  const { t } = useI18n();
  const compounds = useCompounds().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (compounds.length === 0) return null;

  const title = t('timeline.compoundFilter');
  const label = compounds.find(({ id }) => id === compoundId)?.name ?? t('timeline.allCompounds');
  const options = compounds.map((compound) => ({
    value: compound.id,
    label: compound.name,
    leading: <CompoundIcon compound={compound} size="small" />,
  }));

  return (
    <>
      <Touchable
        accessibilityLabel={`${title}, ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" color="accent" numberOfLines={1}>
          {label}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={16} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={[
          {
            value: ALL_COMPOUNDS,
            label: t('timeline.allCompounds'),
            leading: <IconTile icon={Layers} color="secondaryText" size="small" />,
          },
          ...options,
        ]}
        value={compoundId ?? ALL_COMPOUNDS}
        onChange={(value) => onChange(value === ALL_COMPOUNDS ? null : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.xs,
  },
});
