import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';

interface PageIntroductionProps {
  headline: string;
  summary: string | null;
}

export function PageIntroduction({ headline, summary }: PageIntroductionProps): ReactElement {
  return (
    <Column gap="xs" style={styles.introduction}>
      <Text variant="headline" role="heading">
        {headline}
      </Text>
      {summary !== null && <Text color="secondaryText">{summary}</Text>}
    </Column>
  );
}

interface TopicRowProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

export function TopicRow({ icon, title, body }: TopicRowProps): ReactElement {
  return (
    <Row accessible align="flex-start" style={styles.topic}>
      <IconTile icon={icon} />
      <Column gap="none" fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {body}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  topic: { paddingVertical: spacing.md },
});
