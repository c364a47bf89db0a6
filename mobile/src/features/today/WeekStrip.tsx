import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getDayOfMonth, getWeekday, type LocalDate } from '@/core/calendar';
import type { DayDoses, DayStatus } from '@/core/dayDoses';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { darkColors, lightColors, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

interface WeekStripProps {
  days: DayDoses[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t, formatDate, formatWeekday } = useI18n();
  const styles = useStyles();
  const today = useToday();
  return (
    <View role="radiogroup" accessibilityLabel={t('today.week.label')} style={styles.strip}>
      {days.map(({ date, status }) => {
        const isSelected = date === selectedDate;
        const palette = isSelected ? SELECTED_PALETTE : GRADIENT_PALETTE;
        const textProps = { maxFontSizeMultiplier: 1.4, style: { color: palette.foreground } };
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={t('today.week.dayLabel', {
              date: formatDate(date, 'long'),
              status: t(`today.week.status.${status}`),
            })}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <Text variant="micro" {...textProps}>
              {formatWeekday(getWeekday(date), 'narrow')}
            </Text>
            <Text variant="bodyStrong" {...textProps}>
              {getDayOfMonth(date)}
            </Text>
            <StatusMark status={status} palette={palette} />
          </Touchable>
        );
      })}
    </View>
  );
}

interface StatusMarkProps {
  status: DayStatus;
  palette: typeof SELECTED_PALETTE;
}

/** Each status has its own shape, so color is not the only signal. */
function StatusMark({ status, palette }: StatusMarkProps): ReactElement {
  const stroke = { stroke: palette.foreground, strokeWidth: 1.8, fill: 'none' };
  return (
    <Svg width={12} height={12} viewBox="0 0 12 12" strokeLinecap="round" strokeLinejoin="round">
      {status === 'taken' && <Path d="M2 6.4 4.8 9 10 3.4" {...stroke} />}
      {status === 'skipped' && <Path d="M3 6h6" {...stroke} />}
      {status === 'scheduled' && <Circle cx={6} cy={6} r={3} fill={palette.foreground} />}
      {status === 'overdue' && (
        <>
          <Circle cx={6} cy={6} r={6} fill={palette.overdue} />
          <Path d="M6 3v3.3M6 9h.01" stroke={lightColors.text} strokeWidth={1.6} />
        </>
      )}
    </Svg>
  );
}

// The gradient is dark and the selected day is white in both themes.
const GRADIENT_PALETTE = { foreground: lightColors.onGradient, overdue: darkColors.warning };
const SELECTED_PALETTE = { foreground: lightColors.accent, overdue: lightColors.recentZone };

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: spacing.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.onGradient },
  selected: { backgroundColor: colors.onGradient },
}));
