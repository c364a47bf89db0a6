import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

/** Leaves room below the last card for the raised tab button. */
export const CONTENT_BOTTOM_PADDING = spacing.xxl;

export const screenStyles = StyleSheet.create({
  /** For a scroll view of cards. */
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
});
