import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { DateRange } from '@/core/calendar';
import type { Compound } from '@/core/model';
import type { WeightPeriod } from '@/core/weightChart';
import { IconButton } from '@/design/Button';
import { TIME_AXIS_HEIGHT } from '@/design/charts/ChartAxes';
import { PLOT_HEIGHT } from '@/design/charts/plotScale';
import { useChartWidth } from '@/design/charts/useChartWidth';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useReducedMotion } from '@/design/useReducedMotion';
import { useI18n } from '@/i18n/useI18n';
import { DOSE_BAND_HEIGHT } from './DoseBand';
import { WeightChart } from './WeightChart';
import { WeightHeadline } from './WeightHeadline';

interface WeightChartPagerProps {
  period: WeightPeriod;
  /** Newest first. */
  ranges: DateRange[];
  compound: Compound | null;
}

/** One chart per range. A swipe or the arrow buttons move between them. */
export function WeightChartPager({
  period,
  ranges,
  compound,
}: WeightChartPagerProps): ReactElement {
  const { t, formatDate } = useI18n();
  const { width, onLayout } = useChartWidth();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<DateRange>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const range = ranges[pageIndex];
  const lastPageIndex = ranges.length - 1;
  // Reserved, so that the card does not collapse while a page is read.
  const minHeight = PLOT_HEIGHT + (compound ? DOSE_BAND_HEIGHT : 0) + TIME_AXIS_HEIGHT;

  function scrollToPage(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  function updatePageIndex(scrollOffset: number): void {
    setPageIndex(Math.max(0, Math.min(lastPageIndex, Math.round(scrollOffset / width))));
  }

  return (
    <>
      {range && <WeightHeadline period={period} range={range} compound={compound} />}
      <FlatList
        focusable
        ref={listRef}
        testID="weightChartPages"
        horizontal
        inverted
        pagingEnabled
        scrollEnabled={lastPageIndex > 0}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={ranges}
        keyExtractor={({ toDate }) => toDate}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== pageIndex} style={{ width, minHeight }}>
            <WeightChart range={item} compound={compound} />
          </View>
        )}
        onLayout={onLayout}
        onScroll={({ nativeEvent }) => updatePageIndex(nativeEvent.contentOffset.x)}
      />
      {range && lastPageIndex > 0 && (
        <Row gap="none" justify="space-between" style={styles.navigation}>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('weight.chart.earlier')}
            disabled={pageIndex === lastPageIndex}
            onPress={() => scrollToPage(pageIndex + 1)}
          />
          <Text variant="captionStrong" color="secondaryText" align="center">
            {t('weight.chart.dateRange', {
              from: formatDate(range.fromDate, 'short', range.toDate),
              to: formatDate(range.toDate, 'withYear'),
            })}
          </Text>
          <IconButton
            icon={ChevronRight}
            accessibilityLabel={t('weight.chart.later')}
            disabled={pageIndex === 0}
            onPress={() => scrollToPage(pageIndex - 1)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  navigation: { marginHorizontal: -spacing.md, marginTop: -spacing.md, marginBottom: -spacing.xs },
});
