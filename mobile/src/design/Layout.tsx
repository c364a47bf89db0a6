import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from './tokens';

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
    gap: gap === 'none' ? 0 : spacing[gap],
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
