import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COMPOUND_TEMPLATES, TEMPLATE_KEYS } from '@/core/compoundTemplates';
import type { Compound } from '@/core/model';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { ItemRow } from '@/design/ItemRow';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';

function openScheduleEditor({ id: compoundId }: Compound): void {
  router.navigate({ pathname: '/schedules/new', params: { compoundId } });
}

export function FirstCompoundCard(): ReactElement {
  const { t } = useI18n();
  const { protocolType } = useSettings();
  const templates = TEMPLATE_KEYS.filter(
    (key) => COMPOUND_TEMPLATES[key].category === protocolType,
  );
  return (
    <Card style={styles.card}>
      <EmptyState
        illustration="vials"
        title={t('today.setup.firstCompoundTitle')}
        hint={t('today.setup.firstCompoundHint')}
        action={{
          label: t('today.setup.addCompound'),
          icon: Plus,
          onPress: () => router.navigate('/compounds/new'),
        }}
      />
      {templates.length > 0 && (
        <>
          <Text variant="caption" color="secondaryText" align="center">
            {t('today.setup.templates')}
          </Text>
          <Row gap="sm" justify="center" wrap style={styles.secondaryActions}>
            {templates.map((template) => {
              const name = t(`common.templates.${template}`);
              return (
                <Button
                  key={template}
                  label={name}
                  accessibilityLabel={t('today.setup.templateLabel', { name })}
                  variant="secondary"
                  size="small"
                  onPress={() =>
                    router.navigate({ pathname: '/compounds/new', params: { template } })
                  }
                />
              );
            })}
          </Row>
        </>
      )}
    </Card>
  );
}

export function FirstScheduleCard({ compound }: { compound: Compound }): ReactElement {
  const { t } = useI18n();
  const params = { compoundId: compound.id };
  return (
    <Card style={styles.card}>
      <EmptyState
        illustration="calendar"
        title={t('today.setup.scheduleTitle', { name: compound.name })}
        hint={t('today.setup.scheduleHint')}
        action={{
          label: t('today.setup.addSchedule'),
          icon: Plus,
          onPress: () => openScheduleEditor(compound),
        }}
      />
      <Row justify="center" style={styles.secondaryActions}>
        <TextButton
          label={t('today.setup.logWithoutSchedule')}
          onPress={() => router.navigate({ pathname: '/doses/new', params })}
        />
      </Row>
    </Card>
  );
}

/** For a logbook whose schedules are paused or ended, or whose compounds are taken as needed. */
export function NoUpcomingDosesCard(): ReactElement {
  const { t } = useI18n();
  return (
    <Card style={styles.card}>
      <EmptyState
        illustration="calendar"
        title={t('today.setup.noUpcomingTitle')}
        hint={t('today.setup.noUpcomingHint')}
        action={{
          label: t('today.dose.log'),
          icon: Plus,
          onPress: () => router.navigate('/doses/new'),
        }}
      />
    </Card>
  );
}

export function UnscheduledCompoundRow({ compound }: { compound: Compound }): ReactElement {
  const { t } = useI18n();
  return (
    <ItemRow
      title={compound.name}
      subtitle={t('today.setup.noSchedule')}
      leading={<CompoundIcon compound={compound} />}
      onPress={() => openScheduleEditor(compound)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  secondaryActions: { paddingTop: spacing.sm },
});
