import type { BottomTabBarProps } from 'expo-router/js-tabs';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/design/Icon';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useI18n } from '@/i18n/useI18n';

const TABS = [
  { routeName: 'index', labelKey: 'today', icon: Sun },
  { routeName: 'timeline', labelKey: 'timeline', icon: List },
  { routeName: 'log', labelKey: 'log', icon: Plus },
  { routeName: 'insights', labelKey: 'insights', icon: Sparkles },
  { routeName: 'settings', labelKey: 'settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 6, 6) }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const label = t(`common.tabs.${labelKey}`);
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {routeName === 'log' ? (
              <View style={styles.raisedButton}>
                <Icon icon={icon} color="onAccent" size={26} />
              </View>
            ) : (
              <Icon icon={icon} color={color} size={ICON_SIZE} />
            )}
            <View style={styles.label}>
              <Text
                variant="micro"
                color={color}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const ICON_SIZE = 24;
const RAISED_BUTTON_SIZE = 54;

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderTopWidth: isDark ? 1 : 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: isDark ? undefined : '0 -4px 16px rgba(30, 58, 138, 0.06)',
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: spacing.xs },
  // A long label reaches into the free space of its neighbors.
  label: { alignSelf: 'stretch', marginHorizontal: -6 },
  raisedButton: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    marginTop: ICON_SIZE - RAISED_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    // The ring separates it from an accent-colored button that scrolls beneath it.
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    boxShadow: '0 4px 12px rgba(36, 80, 219, 0.2)',
  },
}));
