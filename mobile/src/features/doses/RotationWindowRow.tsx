import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROTATION_DAYS_RANGE } from '@/core/limits';
import { Button } from '@/design/Button';
import { Chip } from '@/design/Chip';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { Row } from '@/design/Layout';
import { Sheet } from '@/design/Sheet';
import { Text } from '@/design/Text';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';

const DAY_COUNTS = Array.from(
  { length: ROTATION_DAYS_RANGE.max - ROTATION_DAYS_RANGE.min + 1 },
  (_, index) => ROTATION_DAYS_RANGE.min + index,
);

export function RotationWindowRow(): ReactElement {
  const { t } = useI18n();
  const { rotationDays } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('doses.rotationWindow.title');
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ItemRow
        title={title}
        detail={t('doses.rotationWindow.dayCount', { count: rotationDays })}
        leading={<IconTile icon={RotateCw} size="small" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={<Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />}
      >
        <Text color="secondaryText">{t('doses.rotationWindow.hint')}</Text>
        <Row role="radiogroup" accessibilityLabel={title} gap="sm" wrap>
          {DAY_COUNTS.map((count) => (
            <View key={count} style={styles.cell}>
              <Chip
                label={t('doses.rotationWindow.dayCount', { count })}
                background="field"
                isSelected={count === rotationDays}
                onPress={() => {
                  updateSettings({ rotationDays: count });
                  closeSheet();
                }}
              />
            </View>
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '22%' },
});
