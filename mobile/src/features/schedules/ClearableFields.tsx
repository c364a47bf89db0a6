import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/Layout';

interface ClearableFieldsProps {
  clearLabel: string;
  /** Without it, the fields take the whole width. */
  onClear?: () => void;
  children: ReactNode;
}

export function ClearableFields({
  clearLabel,
  onClear,
  children,
}: ClearableFieldsProps): ReactElement {
  return (
    <Row gap="none" align="flex-start">
      <Column fill>{children}</Column>
      {onClear && (
        <View style={styles.button}>
          <IconButton
            icon={X}
            color="secondaryText"
            accessibilityLabel={clearLabel}
            onPress={onClear}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Centers the button on the field, whose error text can extend the row downward.
  button: { marginTop: 6, marginRight: -10 },
});
