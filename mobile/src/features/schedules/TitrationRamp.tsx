import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { countDaysBetween, type LocalDate } from '@/core/calendar';
import type { DoseUnit } from '@/core/model';
import type { TitrationStage } from '@/core/titration';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

const MIN_BAR_HEIGHT = 26;
const MAX_BAR_HEIGHT = 58;
const MIN_STAGE_WIDTH = 68;
/** With more stages than this, the dates lose their "from" to leave room. */
const MAX_WIDE_STAGE_COUNT = 3;
/** Within half a year of today, a month and day can mean only one date. */
const YEARLESS_DAY_COUNT = 182;

interface TitrationRampProps {
  stages: TitrationStage[];
  unit: DoseUnit;
}

/** One bar per stage. A ramp that is wider than its card opens on the current stage. */
export function TitrationRamp({ stages, unit }: TitrationRampProps): ReactElement {
  const { t, formatAmount, formatDate } = useI18n();
  const styles = useStyles();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const stageWidth = MIN_STAGE_WIDTH * useWindowDimensions().fontScale;
  const amounts = stages.map((stage) => stage.amount);
  const minAmount = Math.min(...amounts);
  const amountRange = Math.max(...amounts) - minAmount;

  function getBarHeight(amount: number): number {
    const fraction = amountRange === 0 ? 0 : (amount - minAmount) / amountRange;
    return MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  }

  function formatStageDate(date: LocalDate): string {
    const isNearby = Math.abs(countDaysBetween(today, date)) <= YEARLESS_DAY_COUNT;
    return formatDate(date, 'short', isNearby ? date : today);
  }

  function scrollToStage({ nativeEvent }: LayoutChangeEvent): void {
    // The previous stage stays in view, with half of the one before as a cue to scroll.
    const x = Math.max(0, nativeEvent.layout.x - stageWidth * 1.5);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      focusable
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.ramp}
    >
      {stages.map(({ fromDate, amount, isCurrent }) => {
        const texts = {
          amount: formatAmount(amount, unit),
          date: formatStageDate(fromDate),
        };
        return (
          <View
            key={fromDate}
            accessible
            role="img"
            onLayout={isCurrent ? scrollToStage : undefined}
            accessibilityLabel={t(
              `schedules.titration.${isCurrent ? 'currentStage' : 'stage'}`,
              texts,
            )}
            style={[styles.stage, { minWidth: stageWidth }]}
          >
            <View
              style={[
                styles.bar,
                isCurrent && styles.currentBar,
                { minHeight: getBarHeight(amount) },
              ]}
            >
              <Text variant="captionStrong" color={isCurrent ? 'onAccent' : 'accent'}>
                {texts.amount}
              </Text>
            </View>
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'text' : 'secondaryText'}
              style={styles.date}
            >
              {stages.length > MAX_WIDE_STAGE_COUNT
                ? texts.date
                : t('schedules.titration.from', texts)}
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ramp: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.xs },
  stage: { flexGrow: 1, gap: spacing.xs },
  bar: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 10,
    backgroundColor: colors.accentContainer,
  },
  currentBar: { backgroundColor: colors.accent },
  date: { paddingLeft: 10 },
}));
