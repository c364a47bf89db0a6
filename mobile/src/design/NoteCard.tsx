import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Card } from './Card';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import type { TextFieldProps } from './TextField';
import { createThemedStyles, useTheme } from './theme';
import { MAX_FONT_SCALE, typography } from './tokens';

type NoteCardProps = Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'value' | 'onChangeText' | 'error' | 'ref'
>;

/** A card that is itself a text input and grows with its text. */
export function NoteCard({ label, error, ...inputProps }: NoteCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Card style={[styles.card, isFocused && styles.focused, error ? styles.invalid : null]}>
        <View style={styles.icon}>
          <Icon icon={NotebookPen} color="secondaryText" />
        </View>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </Card>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const VERTICAL_PADDING = 15;

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    flexDirection: 'row',
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: isDark ? colors.divider : colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { paddingTop: VERTICAL_PADDING + 1 },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 180,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
