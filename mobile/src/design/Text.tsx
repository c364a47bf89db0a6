import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { typography, type ColorName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Display sizes are already large, so they grow less with the system's text size. */
const MAX_FONT_SCALE = { display: 1.4, text: 2 };
const DISPLAY_FONT_SIZE = typography.headline.fontSize;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isDisplay = typography[variant].fontSize >= DISPLAY_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
