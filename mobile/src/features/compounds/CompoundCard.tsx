import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addDays, getDayOfMonth, getWeekday } from '@/core/calendar';
import { listOccurrenceDates } from '@/core/occurrences';
import { Card } from '@/design/Card';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { CompoundRow } from './CompoundRow';
import type { CompoundWithSchedules } from './useCompounds';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** A compound in use, with its dose days of the coming week if it has any. */
export function CompoundCard({ compound }: { compound: CompoundWithSchedules }): ReactElement {
  const { formatWeekday } = useI18n();
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  const week = { fromDate: today, toDate: addDays(today, DAY_OFFSETS.length - 1) };
  const doseDates = compound.schedules
    .filter(({ schedule }) => schedule.active)
    .flatMap(({ schedule }) => listOccurrenceDates(schedule, week));

  function renderDay(dayOffset: number): ReactElement {
    const date = addDays(today, dayOffset);
    const hasDose = doseDates.includes(date);
    return (
      <View key={date} style={styles.day}>
        <Text variant="micro" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {formatWeekday(getWeekday(date), 'narrow')}
        </Text>
        <View style={[styles.date, hasDose && { backgroundColor: colors[compound.category] }]}>
          <Text
            variant="captionStrong"
            color={hasDose ? 'onAccent' : 'secondaryText'}
            maxFontSizeMultiplier={1.4}
          >
            {getDayOfMonth(date)}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <CompoundRow compound={compound} />
      {/* The row's subtitle gives screen readers the same days in words. */}
      {doseDates.length > 0 && (
        <Row gap="xs" aria-hidden style={styles.week}>
          {DAY_OFFSETS.map(renderDay)}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  week: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.divider },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  date: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
}));
