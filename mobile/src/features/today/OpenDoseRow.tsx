import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ShownDose } from '@/db/todayOverview';
import { Icon } from '@/design/Icon';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useIsLargeText } from '@/design/useIsLargeText';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { useI18n } from '@/i18n/useI18n';
import type { DoseActions } from './useDoseActions';
import { useDoseTexts } from './useDoseTexts';

interface OpenDoseRowProps {
  dose: ShownDose;
  actions: DoseActions;
  /** Leaves out the day and the overdue label, which the list's heading gives. */
  isInDayList?: boolean;
}

/** In a narrower window, the icon and the two buttons would leave the text a word per line. */
const MIN_WIDTH_FOR_ICON = 375;

export function OpenDoseRow({ dose, actions, isInDayList }: OpenDoseRowProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON && !isLargeText;
  const texts = useDoseTexts(dose);
  const showsOverdue = texts.isOverdue && !isInDayList;
  const isTimeInOverdueLabel = showsOverdue && texts.dayOrTime === texts.time;
  const details = isTimeInOverdueLabel ? [texts.site] : [texts.time, texts.site];
  const subtitle = details.filter(Boolean).join(' · ');
  const openLogDose = () => actions.openLogDose(dose);

  return (
    <Row gap="none">
      <Touchable accessibilityLabel={texts.logLabel} onPress={openLogDose} style={styles.summary}>
        {hasRoomForIcon && <CompoundIcon compound={dose.compound} />}
        <Column gap="none" fill style={styles.texts}>
          <Text variant="bodyStrong">{texts.title}</Text>
          {showsOverdue && (
            <Text variant="captionStrong" color="warning">
              {t('today.dose.overdueSince', { time: texts.dayOrTime })}
            </Text>
          )}
          {subtitle !== '' && (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          )}
          {[texts.recentDose, texts.newStep].filter(Boolean).map((notice) => (
            <Text key={notice} variant="caption" color="accent">
              {notice}
            </Text>
          ))}
        </Column>
      </Touchable>
      <Touchable
        accessibilityLabel={texts.skipLabel}
        onPress={() => actions.skipDose(dose)}
        style={[styles.target, styles.skipTarget]}
      >
        <Text variant="captionStrong" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t('today.dose.skip')}
        </Text>
      </Touchable>
      {/* It repeats the row's own action, so screen readers do not need it. */}
      <Touchable
        aria-hidden
        focusable={false}
        accessibilityLabel={t('today.dose.log')}
        onPress={openLogDose}
        style={[styles.target, styles.logTarget]}
      >
        <View style={styles.logCircle}>
          <Icon icon={Plus} color="accent" />
        </View>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { gap: 2 },
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipTarget: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  logTarget: { marginRight: -spacing.xs },
  logCircle: {
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accentContainer,
  },
}));
