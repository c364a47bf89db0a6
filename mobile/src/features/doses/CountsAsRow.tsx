import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDoseKey, type ScheduledDose } from '@/core/dueDoses';
import { toOccurrenceLink } from '@/db/doseDrafts';
import type { OccurrenceLink } from '@/db/doseLogs';
import { Icon } from '@/design/Icon';
import { Text } from '@/design/Text';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useIsLargeText } from '@/design/useIsLargeText';
import { useToday } from '@/features/common/clock';
import { useField } from '@/features/common/forms/useField';
import { OptionSheet } from '@/features/common/OptionSheet';
import { useI18n } from '@/i18n/useI18n';
import { useDoseValue } from './doseForm';

const EXTRA_DOSE_KEY = 'extra';

interface CountsAsRowProps {
  linkableDoses: ScheduledDose[];
  linkedDose: ScheduledDose | null;
}

/** Shows and changes the occurrence that the log clears. Absent when there is none to choose. */
export function CountsAsRow({ linkableDoses, linkedDose }: CountsAsRowProps): ReactElement | null {
  const { t, formatAmount, formatDay, formatTime } = useI18n();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { onChange } = useField<OccurrenceLink | null>('link');
  const isTaken = useDoseValue('status') === 'taken';
  const [isOpen, setIsOpen] = useState(false);
  if (linkableDoses.length === 0) return null;

  const formatOccurrence = ({ date, schedule }: ScheduledDose) =>
    t('common.dayAndTime', {
      day: formatDay(date, today, 'shortWithWeekday'),
      time: formatTime(schedule.timeOfDay),
    });
  const valueText = linkedDose ? formatOccurrence(linkedDose) : t('doses.countsAs.extra');
  const extraOption = {
    value: EXTRA_DOSE_KEY,
    label: t('doses.countsAs.extra'),
    subtitle: t('doses.countsAs.extraHint'),
  };
  const occurrenceOptions = linkableDoses.map((dose) => ({
    value: getDoseKey(dose),
    label: formatOccurrence(dose),
    subtitle: t('doses.countsAs.scheduledAmount', {
      amount: formatAmount(dose.amount, dose.compound.unit),
    }),
  }));

  function selectOccurrence(key: string): void {
    const dose = linkableDoses.find((candidate) => getDoseKey(candidate) === key);
    onChange(dose ? toOccurrenceLink(dose) : null);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t('doses.countsAs.button', { value: valueText })}
        onPress={() => setIsOpen(true)}
        style={[styles.row, !isLargeText && styles.overlappingTarget]}
      >
        <Icon icon={CalendarCheck} color="secondaryText" size={17} />
        <Text variant="caption" color="secondaryText" style={styles.title}>
          {t('doses.countsAs.title')}
        </Text>
        <Text variant="label" color="accent" align="right" style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={16} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={t('doses.countsAs.title')}
        options={isTaken ? [extraOption, ...occurrenceOptions] : occurrenceOptions}
        value={linkedDose ? getDoseKey(linkedDose) : EXTRA_DOSE_KEY}
        onChange={selectOccurrence}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
  },
  overlappingTarget: { marginVertical: -spacing.md },
  title: { flexShrink: 0, maxWidth: '45%' },
  value: { flex: 1 },
});
