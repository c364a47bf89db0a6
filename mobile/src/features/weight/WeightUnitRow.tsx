import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useI18n } from '@/i18n/useI18n';
import { useWeightFormat } from './useWeightFormat';
import { WeightUnitControl } from './WeightUnitControl';

export function WeightUnitRow(): ReactElement {
  const { t } = useI18n();
  const { unit } = useWeightFormat();
  const updateSettings = useUpdateSettings();
  return (
    <ItemRow
      title={t('weight.unit')}
      leading={<IconTile icon={Scale} size="small" />}
      badge={
        <View style={styles.control}>
          <WeightUnitControl
            value={unit}
            onChange={(weightUnit) => updateSettings({ weightUnit })}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the row as high as its neighbors.
  control: { minWidth: 104, marginVertical: -6 },
});
