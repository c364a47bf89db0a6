import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EqualColumns } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  /** A unit or a unit picker at the end of the value line. */
  suffix?: ReactNode;
}

interface FieldBoxProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The filled box, label and message that every kind of field shares. */
export function FieldBox({ error, hint, ...box }: FieldBoxProps): ReactElement {
  return (
    <FieldWithMessage error={error} hint={hint}>
      <FieldSurface {...box} error={error} />
    </FieldWithMessage>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText: string;
  /** Shows `valueText` as a prompt instead of a value. */
  isPlaceholder?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  isPlaceholder,
  isExpanded,
  onPress,
  disabled,
  hint,
  ...box
}: PickerFieldProps): ReactElement {
  return (
    <FieldWithMessage error={box.error} hint={hint}>
      <Touchable
        accessibilityLabel={`${box.label}, ${valueText}`}
        accessibilityHint={box.error ?? hint}
        aria-expanded={isExpanded}
        disabled={disabled}
        onPress={onPress}
      >
        <FieldSurface {...box}>
          <Text
            variant={isPlaceholder ? 'body' : 'bodyStrong'}
            color={isPlaceholder ? 'secondaryText' : 'text'}
            style={layoutStyles.value}
          >
            {valueText}
          </Text>
        </FieldSurface>
      </Touchable>
    </FieldWithMessage>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="captionStrong" color="error" role="alert" style={layoutStyles.message}>
      {message}
    </Text>
  );
}

export function FieldRow({ children }: { children: ReactElement[] }): ReactElement {
  return <EqualColumns gap="sm">{children}</EqualColumns>;
}

function FieldWithMessage({
  error,
  hint,
  children,
}: Pick<FieldBoxProps, 'error' | 'hint' | 'children'>): ReactElement {
  return (
    <View style={layoutStyles.field}>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText" style={layoutStyles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

function FieldSurface({ label, error, suffix, isFocused, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
      <Text variant="caption" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <View style={layoutStyles.valueLine}>
        {children}
        {typeof suffix === 'string' ? (
          <Text variant="captionStrong" color="secondaryText" style={layoutStyles.suffix}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </View>
  );
}

const layoutStyles = StyleSheet.create({
  field: { gap: spacing.xs },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexGrow: 1 },
  suffix: { flexShrink: 0 },
  message: { paddingHorizontal: spacing.xs },
});

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
