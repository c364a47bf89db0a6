import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FieldBox, type FieldProps } from './Field';
import { useTheme } from './theme';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, typography } from './tokens';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox label={label} error={error} hint={hint} suffix={suffix} isFocused={isFocused}>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        // On iOS this also gives a number pad a Done button.
        enterKeyHint={inputProps.multiline ? undefined : 'done'}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        {...inputProps}
      />
    </FieldBox>
  );
}

const LABEL_HEIGHT = typography.caption.lineHeight;
const BOTTOM_OVERLAP = 4;

const styles = StyleSheet.create({
  // The input extends over the label, so that the whole box is its target.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -LABEL_HEIGHT,
    marginBottom: -BOTTOM_OVERLAP,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: BOTTOM_OVERLAP,
    paddingHorizontal: 0,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { fontFamily: typography.body.fontFamily, textAlignVertical: 'top', maxHeight: 180 },
});
