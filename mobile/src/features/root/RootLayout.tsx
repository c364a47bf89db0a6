import { DarkTheme, DefaultTheme, Redirect, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '@/design/theme';
import { useReducedMotion } from '@/design/useReducedMotion';
import { ToastHost } from '@/features/common/toasts';
import { useSettings } from '@/features/common/useSettings';
import { ExportCacheCleanup } from '@/features/export/ExportCacheCleanup';
import { HealthSync } from '@/features/health/HealthSync';
import { LockGate } from '@/features/lock/LockGate';
import { EntitlementRefresh } from '@/features/pro/EntitlementRefresh';
import { ReminderSync } from '@/features/reminders/ReminderSync';
import { DoubleTapGuard } from './DoubleTapGuard';

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  // The native stack shows this background behind the screens during a transition.
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  const isMotionReduced = useReducedMotion();
  return (
    <LockGate>
      <StatusBar style="auto" />
      <ThemeProvider value={navigationTheme}>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'fade' : 'default',
            // From iOS 26 a swipe anywhere goes back by default, which competes with the sliders.
            fullScreenGestureEnabled: false,
          }}
          screenLayout={({ route, children }) => (
            <FirstLaunchGuard routeName={route.name}>
              {children}
              <DoubleTapGuard />
            </FirstLaunchGuard>
          )}
        />
      </ThemeProvider>
      <ToastHost />
      <ReminderSync />
      <EntitlementRefresh />
      <HealthSync />
      <ExportCacheCleanup />
    </LockGate>
  );
}

/** Until first launch is complete, every other route, deep links included, leads to it. */
function FirstLaunchGuard({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { protocolType } = useSettings();
  const isFirstLaunchRoute = routeName.startsWith('welcome') || routeName === 'restore';
  return protocolType === null && !isFirstLaunchRoute ? <Redirect href="/welcome" /> : children;
}
