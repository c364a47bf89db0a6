import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.content, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.surface, styles.content, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between them. For a long list, use `CardSegment`. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, styles.rows]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one `CardList`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const borderWidth = isDark ? 1 : 0;
  const fill = { backgroundColor: colors.surface, borderColor: colors.divider };
  return {
    surface: {
      ...fill,
      borderWidth,
      borderRadius: radius.card,
      boxShadow: isDark ? undefined : '0 4px 16px rgba(30, 58, 138, 0.07)',
    },
    content: { padding: spacing.lg, gap: spacing.md },
    rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    divider: { height: 1, backgroundColor: colors.divider },
    segment: {
      ...fill,
      borderLeftWidth: borderWidth,
      borderRightWidth: borderWidth,
      paddingHorizontal: spacing.lg,
    },
    firstSegment: {
      borderTopWidth: borderWidth,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      paddingTop: spacing.xs,
    },
    lastSegment: {
      borderBottomWidth: borderWidth,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
      paddingBottom: spacing.xs,
    },
  };
});
