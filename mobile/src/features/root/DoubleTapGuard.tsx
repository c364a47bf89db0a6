import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout, and shorter than a screen transition. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its screen until that has been focused for `DOUBLE_TAP_TIMEOUT_MS`. Consecutive screens
 * pin their main buttons to the same position, so a double tap on "Log dose" would also save it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setAcceptsTaps(false);
      };
    }, []),
  );

  return acceptsTaps ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
