import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '@/design/Icon';
import { EqualColumns, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useI18n } from '@/i18n/useI18n';
import type { Plan } from '@/services/billing/Billing';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: string;
  disabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanPicker({
  plans,
  selectedId,
  disabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <EqualColumns role="radiogroup" accessibilityLabel={t('pro.paywall.plans')}>
      {plans.map(({ id, period, priceText }) => {
        const isSelected = id === selectedId;
        const name = t(`pro.paywall.periods.${period}`);
        const perPeriod = t(`pro.paywall.perPeriod.${period}`);
        return (
          <Touchable
            key={id}
            role="radio"
            accessibilityLabel={[name, priceText, perPeriod].join(t('common.listSeparator'))}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Row justify="space-between">
              <Text variant="label" color={isSelected ? 'accent' : 'text'}>
                {name}
              </Text>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'secondaryText'}
              />
            </Row>
            <Text variant="headline">{priceText}</Text>
            <Text variant="caption" color="secondaryText">
              {perPeriod}
            </Text>
          </Touchable>
        );
      })}
    </EqualColumns>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plan: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
