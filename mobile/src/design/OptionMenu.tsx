import Check from 'lucide-react-native/icons/check';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { Dropdown as ElementDropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { Icon } from './Icon';
import { LockedContext } from './LockedContext';
import type { ChoiceProps, Option } from './Option';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, radius, spacing, typography } from './tokens';
import { Touchable } from './Touchable';

interface OptionMenuProps<Value extends string> extends ChoiceProps<Value> {
  /** Adds a search box with this placeholder. */
  searchPlaceholder?: string;
  renderTrigger: (openMenu: () => void, isOpen: boolean) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * A list of options that opens below its trigger. The library's own trigger and rows accept no
 * role or state, so it only positions the list: its trigger is collapsed and its rows hold ours.
 */
export function OptionMenu<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  searchPlaceholder,
  renderTrigger,
  style,
}: OptionMenuProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  // Unmounting is the only way to remove the library's native modal at once.
  const isLocked = use(LockedContext);

  const searchTerm = searchText.trim().toLowerCase();
  const matchingOptions = options.filter(({ label }) => label.toLowerCase().includes(searchTerm));

  useEffect(() => {
    if (isOpen) dropdownRef.current?.open();
    else dropdownRef.current?.close();
  }, [isOpen]);

  function openMenu(): void {
    Keyboard.dismiss();
    setSearchText('');
    setIsOpen(true);
  }

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        accessibilityLabel={option.label}
        aria-checked={isSelected}
        onPress={() => {
          setIsOpen(false);
          onChange(option.value);
        }}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
        {isSelected && <Icon icon={Check} color="accent" size={18} />}
      </Touchable>
    );
  }

  function renderSearchInput(): ReactElement {
    return (
      <TextInput
        accessibilityLabel={searchPlaceholder}
        placeholder={searchPlaceholder}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
    );
  }

  return (
    <View style={style}>
      {renderTrigger(openMenu, isOpen)}
      {!isLocked && (
        <ElementDropdown
          ref={dropdownRef}
          data={matchingOptions}
          labelField="label"
          valueField="value"
          // No option has this field, so only the row inside carries the label.
          itemAccessibilityLabelField="none"
          placeholder=""
          onChange={(option: Option<Value>) => onChange(option.value)}
          onBlur={() => setIsOpen(false)}
          search={searchPlaceholder !== undefined}
          autoScroll={false}
          inverted={false}
          renderInputSearch={renderSearchInput}
          renderItem={renderOption}
          renderRightIcon={() => null}
          flatListProps={{
            role: 'radiogroup',
            accessibilityLabel,
            onAccessibilityEscape: () => setIsOpen(false),
          }}
          style={styles.anchor}
          containerStyle={styles.list}
        />
      )}
    </View>
  );
}

const MIN_LIST_WIDTH = 132;

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '100%',
    minWidth: MIN_LIST_WIDTH,
    height: 0,
    overflow: 'hidden',
  },
  list: {
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(5, 10, 24, 0.18)',
  },
  search: {
    minHeight: MIN_TARGET_SIZE,
    margin: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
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
  selectedOption: { backgroundColor: colors.accentContainer },
}));
