import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Display sizes are already large, so they grow less with the system's text size. */
const MAX_DISPLAY_FONT_SCALE = 1.4;
const DISPLAY_FONT_SIZE = typography.headline.fontSize;

/** Lowers the limit for an area that does not scroll, so that it leaves room for the content. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Keeps a line from breaking between a number and the short word after it: "5 mg", "8:00 AM". */
function attachUnits(text: string): string {
  return text.replace(/(\d) (?=\S{1,4}(\s|$))/g, '$1\u00A0');
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const isDisplay = typography[variant].fontSize >= DISPLAY_FONT_SIZE;
  return (
    <NativeText
      // Otherwise iOS breaks a Korean line inside a word.
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_FONT_SCALE : maxFontScale}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? attachUnits(children) : children}
    </NativeText>
  );
}
