import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  hint: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
}

/** Works alone on a screen, where it centers itself, and inside a card. */
export function EmptyState({ illustration, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="xs" style={styles.texts}>
        <Text variant="cardTitle" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {hint}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

/** The compact empty state of one section of a screen. The section's heading has the add button. */
export function EmptySection({
  illustration,
  hint,
}: Pick<EmptyStateProps, 'illustration' | 'hint'>): ReactElement {
  return (
    <Card>
      <Row>
        <Illustration name={illustration} width={88} />
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  texts: { width: '100%', maxWidth: 310 },
  action: { minWidth: 180, maxWidth: '100%' },
});
