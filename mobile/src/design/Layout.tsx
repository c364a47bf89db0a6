import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from './tokens';
import { useIsLargeText } from './useIsLargeText';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of the parent row or column. */
  fill?: boolean;
}

function FlexBox({
  direction,
  gap = 'md',
  align,
  justify,
  wrap,
  fill,
  style,
  ...props
}: LayoutProps & { direction: 'row' | 'column' }): ReactElement {
  const layout: FlexStyle = {
    flexDirection: direction,
    gap: gap === 'none' ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row(props: LayoutProps): ReactElement {
  return <FlexBox direction="row" align="center" {...props} />;
}

export function Column(props: LayoutProps): ReactElement {
  return <FlexBox direction="column" {...props} />;
}

/** Puts its children side by side in equal widths, and stacks them at large text sizes. */
export function EqualColumns({ children, ...props }: LayoutProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <FlexBox direction={isStacked ? 'column' : 'row'} {...props}>
      {Children.map(children, (child) => (
        <View style={!isStacked && styles.equalColumn}>{child}</View>
      ))}
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  equalColumn: { flex: 1 },
});
