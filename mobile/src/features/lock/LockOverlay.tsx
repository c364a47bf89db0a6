import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { LockEmblem } from './LockEmblem';

/** The opaque cover over the whole window. `children` sit below the emblem. */
export function LockOverlay({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const cover = (
    <LinearGradient
      testID="lockCover"
      colors={[colors.gradientStart, colors.gradientEnd]}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style="light" />
      <ScrollView
        focusable
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.emblemArea}>
          <LockEmblem />
        </View>
        {children}
      </ScrollView>
    </LinearGradient>
  );

  // iOS presents modal screens and the share sheet above every ordinary view.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, overflow: 'hidden' },
  emblemArea: { flexGrow: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
});
