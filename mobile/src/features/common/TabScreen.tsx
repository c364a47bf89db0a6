import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/design/Layout';
import { ScreenFrame, type ScreenFrameProps } from '@/design/ScreenFrame';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';

interface TabScreenProps extends Pick<ScreenFrameProps, 'isScrollable' | 'children'> {
  title: string;
  headerAction?: ReactNode;
}

/** A tab's screen, with a large title. */
export function TabScreen({ title, headerAction, ...frame }: TabScreenProps): ReactElement {
  const header = (
    <Row gap="none" justify="space-between" wrap style={styles.header}>
      <Text variant="screenTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      {headerAction}
    </Row>
  );
  return <ScreenFrame header={header} {...frame} />;
}

const styles = StyleSheet.create({
  header: {
    columnGap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 0, maxWidth: '100%' },
});
