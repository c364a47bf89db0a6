import type { ReactElement } from 'react';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Illustration } from '@/design/Illustration';
import { Column } from '@/design/Layout';
import { Text } from '@/design/Text';
import { TaskProgress } from '@/features/archive/TaskProgress';
import { StackScreen } from '@/features/common/StackScreen';
import { useI18n } from '@/i18n/useI18n';

interface RestoreProgressProps {
  label: string;
  hint: string;
  fraction: number;
  onCancel: () => void;
}

export function RestoreProgress({
  hint,
  onCancel,
  ...progress
}: RestoreProgressProps): ReactElement {
  const { t } = useI18n();
  return (
    <StackScreen
      title={t('backup.restore.title')}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <Column gap="xl" justify="center" fill>
        <Column align="center">
          <Illustration name="timeline" />
        </Column>
        <Card>
          <TaskProgress {...progress} />
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        </Card>
      </Column>
    </StackScreen>
  );
}
