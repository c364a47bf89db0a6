import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';
import { spacing } from './tokens';

interface HeadingProps {
  title: string;
  /** A pill or an action at the end of the line. */
  children?: ReactNode;
}

/** The title line of a card. */
export function CardHeading({ title, children }: HeadingProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Text variant="cardTitle" role="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The title line above a card. */
export function SectionHeading(props: HeadingProps): ReactElement {
  return (
    <View style={styles.section}>
      <CardHeading {...props} />
    </View>
  );
}

/** The small label above a group of rows, such as a day or a settings group. */
export function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="captionStrong" color="secondaryText" role="heading" style={styles.section}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
