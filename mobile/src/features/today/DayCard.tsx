import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '@/design/Card';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';

interface DayCardProps {
  title: string;
  children: ReactElement[];
}

/** A titled list of rows. The title is inside the card, since the gradient can be behind it. */
export function DayCard({ title, children }: DayCardProps): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="cardTitle" role="heading">
        {title}
      </Text>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
});
