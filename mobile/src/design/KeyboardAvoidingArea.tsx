import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/** Fills its parent and shrinks above the keyboard. Edge-to-edge Android needs this as iOS does. */
export function KeyboardAvoidingArea({ style, ...props }: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" style={[styles.area, style]} {...props} />;
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
