import { router } from 'expo-router';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findCheckIn } from '@/db/checkIns';
import { TouchableCard } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { useI18n } from '@/i18n/useI18n';
import { ScoreBars } from './ScoreBars';

/** Today's check-in status. It opens the editor until the check-in is done, then the history. */
export function CheckInTile(): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const { data: checkIn } = useLogbookQuery(['checkIn', today], (database) =>
    findCheckIn(database, today),
  );
  const title = t('checkIns.title');
  const status = t(checkIn ? 'checkIns.tile.done' : 'checkIns.tile.notYet');

  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${status}`}
      onPress={() => router.navigate(checkIn ? '/check-ins' : `/check-ins/${today}`)}
      style={styles.tile}
    >
      <Row gap="sm">
        <IconTile icon={Smile} size="small" />
        <Text variant="captionStrong" color="secondaryText">
          {title}
        </Text>
      </Row>
      <Text variant="cardTitle">{status}</Text>
      {checkIn ? (
        <ScoreBars checkIn={checkIn} />
      ) : (
        <Text variant="captionStrong" color="accent">
          {t('checkIns.tile.prompt')}
        </Text>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm },
});
