import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/design/Field';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { MIN_TARGET_SIZE, radius } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';
import { listWeekdaysFrom } from './scheduleSummary';

export function WeekdayPicker({ name }: { name: string }): ReactElement {
  const { t, formatWeekday, firstWeekday } = useI18n();
  const styles = useStyles();
  const { value, onChange, error } = useField<number[]>(name);

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = value.filter((selectedWeekday) => selectedWeekday !== weekday);
    onChange(value.includes(weekday) ? otherWeekdays : [...value, weekday].sort());
  }

  return (
    <Column gap="xs">
      <Row
        gap="none"
        role="group"
        accessibilityLabel={t('schedules.fields.weekdays')}
        style={styles.row}
      >
        {listWeekdaysFrom(firstWeekday).map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              accessibilityLabel={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View
                style={[styles.day, isSelected && styles.selected, error ? styles.invalid : null]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={1.4}
                >
                  {formatWeekday(weekday, 'narrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The targets reach into the card's padding, which keeps them 44 points wide on a small phone.
  row: { marginHorizontal: -6 },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: '86%',
    maxWidth: 48,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent },
  invalid: { borderWidth: 1.5, borderColor: colors.error },
}));
