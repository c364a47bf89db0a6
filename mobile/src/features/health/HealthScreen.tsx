import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactElement } from 'react';
import { CardList } from '@/design/Card';
import { GroupHeading } from '@/design/Heading';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { NotFoundState } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useServices } from '@/features/common/useServices';
import { ProGate } from '@/features/pro/ProGate';
import { useI18n } from '@/i18n/useI18n';
import { HealthSyncControls } from './HealthSyncControls';

const SYNC_RULES = [
  { key: 'import', icon: ArrowDownToLine },
  { key: 'export', icon: ArrowUpFromLine },
  { key: 'duplicates', icon: CopyCheck },
  { key: 'edits', icon: PencilOff },
] as const;

export function HealthScreen(): ReactElement {
  const { t } = useI18n();
  const { health } = useServices();
  const title = t('health.title');

  if (!health) {
    return (
      <StackScreen title={title}>
        <NotFoundState />
      </StackScreen>
    );
  }
  return (
    <ProGate feature="health" title={title}>
      <StackScreen title={title}>
        <HealthSyncControls health={health} />
        <GroupHeading title={t('health.howItWorks')} />
        <CardList>
          {SYNC_RULES.map(({ key, icon }) => (
            <ItemRow
              key={key}
              title={t(`health.rules.${key}.title`)}
              subtitle={t(`health.rules.${key}.text`)}
              leading={<IconTile icon={icon} size="small" />}
            />
          ))}
        </CardList>
      </StackScreen>
    </ProGate>
  );
}
