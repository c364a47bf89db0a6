import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { spacing } from '../tokens';

/** The screen's margin and a card's padding, on both sides. */
const CARD_CONTENT_INSET = 4 * spacing.lg;

/** Starts from the width inside a full-width card, so that the first frame already has a chart. */
export function useChartWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const estimatedWidth = useWindowDimensions().width - CARD_CONTENT_INSET;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  return {
    width: measuredWidth ?? estimatedWidth,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another can measure zero.
      if (layout.width > 0) setMeasuredWidth(layout.width);
    },
  };
}
