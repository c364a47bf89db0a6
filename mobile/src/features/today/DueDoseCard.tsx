import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ZoneAges } from '@/core/siteRotation';
import type { TodayDose } from '@/db/todayOverview';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Row } from '@/design/Layout';
import { Pill } from '@/design/Pill';
import { useI18n } from '@/i18n/useI18n';
import { DoseSummary } from './DoseSummary';
import type { DoseActions } from './useDoseActions';
import { useDoseTexts } from './useDoseTexts';

interface DueDoseCardProps {
  dose: TodayDose;
  zoneAges: ZoneAges;
  actions: DoseActions;
}

export function DueDoseCard({ dose, zoneAges, actions }: DueDoseCardProps): ReactElement {
  const { t } = useI18n();
  const { isOverdue, dayOrTime: time, logLabel, skipLabel } = useDoseTexts(dose);
  const pill = isOverdue ? (
    <Pill label={t('today.dose.overdueSince', { time })} tone="warning" icon={CircleAlert} />
  ) : (
    <Pill label={t('today.dose.dueAt', { time })} icon={Clock} />
  );
  return (
    <Card>
      <DoseSummary dose={dose} zoneAges={zoneAges} pill={pill} />
      <Row gap="sm" wrap>
        <Button
          label={t('today.dose.log')}
          accessibilityLabel={logLabel}
          icon={dose.suggestedZone ? Syringe : Check}
          style={styles.logButton}
          onPress={() => actions.openLogDose(dose)}
        />
        <Button
          label={t('today.dose.skip')}
          accessibilityLabel={skipLabel}
          variant="secondary"
          style={styles.skipButton}
          onPress={() => actions.skipDose(dose)}
        />
      </Row>
    </Card>
  );
}

// On one line the log button takes nearly all the free space; wrapped, each fills its line.
const styles = StyleSheet.create({
  logButton: { flexGrow: 100 },
  skipButton: { flexGrow: 1 },
});
