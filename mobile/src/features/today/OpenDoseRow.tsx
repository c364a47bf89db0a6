import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShownDose } from '@/db/todayOverview';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { Pill } from '@/design/Pill';
import { useI18n } from '@/i18n/useI18n';
import { CompoundIcon } from '../common/CompoundIcon';
import type { DoseActions } from './useDoseActions';
import { useDoseTexts } from './useDoseTexts';

interface OpenDoseRowProps {
  dose: ShownDose;
  actions: DoseActions;
  /** Leaves out the day and the overdue label, which the list's heading gives. */
  isInDayList?: boolean;
}

/** Pressing the row opens Log Dose; the button beside it skips the dose. */
export function OpenDoseRow({ dose, actions, isInDayList }: OpenDoseRowProps): ReactElement {
  const { t } = useI18n();
  const texts = useDoseTexts(dose);
  const details = [isInDayList ? texts.time : texts.dayAndTime, texts.site];
  return (
    <Row gap="sm">
      <Touchable
        accessibilityLabel={texts.logLabel}
        onPress={() => actions.openLogDose(dose)}
        style={styles.logTarget}
      >
        <CompoundIcon compound={dose.compound} />
        <Column gap="none" fill style={styles.texts}>
          <Text variant="bodyStrong">{texts.title}</Text>
          <Text variant="caption" color="secondaryText">
            {texts.isOverdue && !isInDayList && (
              <Text variant="captionStrong" color="warning">{`${t('today.dose.overdue')} · `}</Text>
            )}
            {details.filter(Boolean).join(' · ')}
          </Text>
          {texts.newStep && (
            <Text variant="caption" color="accent">
              {texts.newStep}
            </Text>
          )}
        </Column>
      </Touchable>
      <Touchable
        accessibilityLabel={texts.skipLabel}
        onPress={() => actions.skipDose(dose)}
        style={styles.skipTarget}
      >
        <Pill label={t('today.dose.skip')} tone="neutral" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  logTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { gap: 2 },
  skipTarget: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
