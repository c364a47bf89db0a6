import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Scale from 'lucide-react-native/icons/scale';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getRecordedDate } from '@/core/calendar';
import { TouchableCard } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { Column, EqualColumns, Row } from '@/design/Layout';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { useHasPro } from '@/features/common/useProAccess';
import { useWeightFormat } from '@/features/weight/useWeightFormat';
import { useI18n } from '@/i18n/useI18n';
import type { LatestEntries } from './useLatestEntries';

export function EntryShortcuts({ latest }: { latest: LatestEntries }): ReactElement {
  const { t, formatDate, formatDay } = useI18n();
  const { formatWeight } = useWeightFormat();
  const today = useToday();
  const hasPro = useHasPro();
  const { hasCheckInToday, weightEntry, labResult } = latest;

  const weightStatus = weightEntry
    ? `${formatWeight(weightEntry.kg)} · ${formatDay(getRecordedDate(weightEntry.measuredAt), today)}`
    : t('logMenu.noWeight');
  const labStatus = labResult
    ? t('logMenu.lastLab', { date: formatDate(labResult.drawnOn, 'short', today) })
    : t('logMenu.noLab');

  return (
    <>
      <EqualColumns>
        <ShortcutTile
          icon={Smile}
          title={t('checkIns.title')}
          status={t(hasCheckInToday ? 'logMenu.checkInDone' : 'logMenu.checkInOpen')}
          href={`/check-ins/${today}`}
        />
        <ShortcutTile
          icon={Scale}
          title={t('weight.title')}
          status={weightStatus}
          href="/weight/new"
        />
      </EqualColumns>
      <EqualColumns>
        <ShortcutTile
          icon={TestTube}
          title={t('logMenu.lab')}
          status={labStatus}
          href="/labs/new"
        />
        <ShortcutTile
          icon={Camera}
          title={t('logMenu.photo')}
          status={t('logMenu.photoHint')}
          badge={hasPro ? undefined : t('common.pro')}
          href="/photos/new"
        />
      </EqualColumns>
    </>
  );
}

interface ShortcutTileProps {
  icon: LucideIcon;
  title: string;
  status: string;
  badge?: string;
  href: Href;
}

function ShortcutTile({ icon, title, status, badge, href }: ShortcutTileProps): ReactElement {
  return (
    <TouchableCard
      accessibilityLabel={[title, status, badge].filter(Boolean).join(', ')}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      <Row justify="space-between" align="flex-start">
        <IconTile icon={icon} />
        {badge ? <Pill label={badge} /> : null}
      </Row>
      <Column gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {status}
        </Text>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
