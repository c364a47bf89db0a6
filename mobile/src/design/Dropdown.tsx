import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldBox, PickerField, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { ChoiceProps } from './Option';
import { OptionMenu } from './OptionMenu';
import { Text } from './Text';
import { MIN_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface DropdownFieldProps<Value extends string>
  extends Omit<FieldProps, 'suffix'>, Omit<ChoiceProps<Value>, 'accessibilityLabel'> {
  placeholder?: string;
  /** Adds a search box with this placeholder. */
  searchPlaceholder?: string;
  disabled?: boolean;
}

export function DropdownField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = '',
  searchPlaceholder,
  disabled,
  ...field
}: DropdownFieldProps<Value>): ReactElement {
  const selectedLabel = options.find((option) => option.value === value)?.label;
  // A locked value has to stay readable, so it is not dimmed as a disabled control is.
  if (disabled) {
    return (
      <View
        accessible
        role="button"
        accessibilityLabel={`${field.label}, ${selectedLabel}`}
        aria-disabled
      >
        <FieldBox {...field}>
          <Text variant="bodyStrong" color="secondaryText">
            {selectedLabel}
          </Text>
        </FieldBox>
      </View>
    );
  }
  return (
    <OptionMenu
      accessibilityLabel={field.label}
      options={options}
      value={value}
      onChange={onChange}
      searchPlaceholder={searchPlaceholder}
      renderTrigger={(openMenu, isOpen) => (
        <PickerField
          {...field}
          valueText={selectedLabel ?? placeholder}
          isPlaceholder={selectedLabel === undefined}
          isExpanded={isOpen}
          suffix={<Chevron />}
          onPress={openMenu}
        />
      )}
    />
  );
}

/** The compact unit picker at the end of a field. */
export function SuffixDropdown<Value extends string>(choice: ChoiceProps<Value>): ReactElement {
  const selectedLabel = choice.options.find((option) => option.value === choice.value)?.label;
  return (
    <OptionMenu
      {...choice}
      style={styles.suffix}
      renderTrigger={(openMenu, isOpen) => (
        <Touchable
          accessibilityLabel={`${choice.accessibilityLabel}, ${selectedLabel}`}
          aria-expanded={isOpen}
          onPress={openMenu}
          style={styles.suffixTrigger}
        >
          <Text variant="captionStrong" color="secondaryText">
            {selectedLabel}
          </Text>
          <Chevron />
        </Touchable>
      )}
    />
  );
}

function Chevron(): ReactElement {
  return <Icon icon={ChevronDown} color="secondaryText" size={16} />;
}

const styles = StyleSheet.create({
  // Extends over the field's label, so that the target is 44 points high.
  suffix: { marginTop: -18, marginBottom: -4 },
  suffixTrigger: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingTop: 14,
  },
});
