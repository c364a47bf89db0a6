import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countDaysBetween } from '@/core/calendar';
import type { TrackedSchedule } from '@/core/dueDoses';
import type { CompoundCategory, Vial } from '@/core/model';
import { calculateVialRemainder, isVialEmpty, type VialUsage } from '@/core/vialRemainder';
import { ItemRow } from '@/design/ItemRow';
import { Pill } from '@/design/Pill';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { VialIcon } from './VialIcon';
import { VialLevel } from './VialLevel';
import { formatRemainder, formatVialSize } from './vialText';

interface OpenVialRowProps {
  usage: VialUsage;
  category: CompoundCategory;
  schedules: TrackedSchedule[];
}

function openVialEditor({ id }: Vial): void {
  router.navigate({ pathname: '/vials/[id]', params: { id } });
}

export function OpenVialRow({ usage, category, schedules }: OpenVialRowProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { vial, doseTotals } = usage;
  const dayCount = countDaysBetween(vial.openedOn, useToday());
  const remainder = calculateVialRemainder(vial, doseTotals);
  const title = formatVialSize(i18n, vial);
  const subtitle =
    dayCount <= 0 ? t('vials.list.openedToday') : t('vials.list.openedAgo', { count: dayCount });
  const remainderText = formatRemainder(i18n, vial, remainder);

  return (
    <Touchable
      accessibilityLabel={[title, subtitle, remainderText].join(t('common.listSeparator'))}
      onPress={() => openVialEditor(vial)}
      style={styles.openVial}
    >
      <ItemRow
        title={title}
        subtitle={subtitle}
        leading={<VialIcon color={category} />}
        badge={
          remainder.type === 'known' && (
            <Pill label={remainderText} tone={isVialEmpty(remainder) ? 'warning' : 'accent'} />
          )
        }
      />
      <VialLevel vial={vial} remainder={remainder} category={category} schedules={schedules} />
    </Touchable>
  );
}

export function FinishedVialRow({ vial }: { vial: Vial }): ReactElement {
  const i18n = useI18n();
  const date = i18n.formatDate(vial.openedOn, 'short', useToday());
  return (
    <ItemRow
      title={formatVialSize(i18n, vial)}
      titleColor="secondaryText"
      subtitle={i18n.t('vials.list.openedOn', { date })}
      detail={i18n.t('vials.finished')}
      leading={<VialIcon color="secondaryText" />}
      onPress={() => openVialEditor(vial)}
    />
  );
}

const styles = StyleSheet.create({
  openVial: { paddingBottom: spacing.md },
});
