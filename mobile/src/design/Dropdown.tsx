import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dropdown as ElementDropdown } from 'react-native-element-dropdown';
import { FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { LockedContext } from './LockedContext';
import type { ChoiceProps, Option } from './Option';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { MIN_TARGET_SIZE, radius, spacing, typography } from './tokens';

interface DropdownProps<Value extends string> extends ChoiceProps<Value> {
  /** `suffix` is the compact unit picker at the end of a field. */
  variant?: 'field' | 'suffix';
  placeholder?: string;
  /** Adds a search box with this placeholder. */
  searchPlaceholder?: string;
  disabled?: boolean;
}

export function Dropdown<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  variant = 'field',
  placeholder = '',
  searchPlaceholder,
  disabled,
}: DropdownProps<Value>): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  // Unmounting is the only way to remove the library's native modal at once.
  if (use(LockedContext)) return null;

  const selectedLabel = options.find((option) => option.value === value)?.label;
  const isSuffix = variant === 'suffix';
  return (
    <ElementDropdown
      accessibilityLabel={[accessibilityLabel, selectedLabel].filter(Boolean).join(', ')}
      itemAccessibilityLabelField="label"
      data={options}
      labelField="label"
      valueField="value"
      value={value}
      onChange={(option: Option<Value>) => onChange(option.value)}
      disable={disabled}
      placeholder={placeholder}
      search={searchPlaceholder !== undefined}
      searchPlaceholder={searchPlaceholder}
      searchPlaceholderTextColor={colors.secondaryText}
      autoScroll={false}
      activeColor={colors.accentContainer}
      style={[styles.trigger, isSuffix ? styles.suffixTrigger : styles.fieldTrigger]}
      selectedTextStyle={isSuffix ? styles.suffixText : styles.fieldText}
      selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: 1.4 }}
      placeholderStyle={styles.placeholder}
      containerStyle={[styles.list, isSuffix && styles.suffixList]}
      inputSearchStyle={styles.search}
      renderRightIcon={() =>
        disabled ? null : <Icon icon={ChevronDown} color="secondaryText" size={16} />
      }
      renderItem={(option: Option<Value>, isSelected) => (
        <View style={styles.option}>
          <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
          {isSelected && <Icon icon={Check} color="accent" size={18} />}
        </View>
      )}
    />
  );
}

export function DropdownField<Value extends string>({
  label,
  error,
  hint,
  ...dropdown
}: Omit<FieldProps, 'suffix'> &
  Omit<DropdownProps<Value>, 'accessibilityLabel' | 'variant'>): ReactElement {
  return (
    <FieldBox label={label} error={error} hint={hint}>
      <Dropdown accessibilityLabel={label} {...dropdown} />
    </FieldBox>
  );
}

const SUFFIX_WIDTH = 60;
const SUFFIX_LIST_WIDTH = 120;

const useStyles = createThemedStyles(({ colors }) => ({
  // Extends over the field's label, so that the target is 44 points high.
  trigger: { minHeight: MIN_TARGET_SIZE, marginTop: -18, marginBottom: -4, paddingTop: 14 },
  fieldTrigger: { flex: 1 },
  suffixTrigger: { width: SUFFIX_WIDTH },
  fieldText: { ...typography.bodyStrong, color: colors.text },
  suffixText: {
    ...typography.captionStrong,
    color: colors.secondaryText,
    textAlign: 'right',
    paddingRight: 2,
  },
  placeholder: { ...typography.body, color: colors.secondaryText },
  list: {
    marginVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(5, 10, 24, 0.18)',
  },
  suffixList: { width: SUFFIX_LIST_WIDTH, marginLeft: SUFFIX_WIDTH - SUFFIX_LIST_WIDTH },
  search: {
    fontFamily: typography.body.fontFamily,
    color: colors.text,
    borderWidth: 0,
    borderRadius: 10,
    backgroundColor: colors.field,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
}));
