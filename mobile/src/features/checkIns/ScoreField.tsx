import type { LucideIcon } from 'lucide-react-native';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { SCORE_RANGE } from '@/core/limits';
import type { CheckInMetric } from '@/core/model';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { StepSlider } from '@/design/StepSlider';
import { Text } from '@/design/Text';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';

type Score = 1 | 2 | 3 | 4 | 5;

const METRIC_ICONS: Record<CheckInMetric, LucideIcon> = {
  energy: Zap,
  mood: Smile,
  sleep: Moon,
  libido: Heart,
  morningErection: Sunrise,
};

export function ScoreField({ metric }: { metric: CheckInMetric }): ReactElement {
  const { t } = useI18n();
  const { value, onChange } = useField<Score>(metric);
  const label = t(`checkIns.metrics.${metric}`);
  const valueText = t('checkIns.scoreText', {
    word: t(`checkIns.scores.score${value}`),
    score: value,
  });
  return (
    <Column gap="none">
      <Row gap="sm" justify="space-between" aria-hidden>
        <Row gap="sm" fill>
          <IconTile icon={METRIC_ICONS[metric]} size="small" />
          <Text variant="bodyStrong">{label}</Text>
        </Row>
        <Text variant="captionStrong" color="accent">
          {valueText}
        </Text>
      </Row>
      <StepSlider
        {...SCORE_RANGE}
        accessibilityLabel={label}
        valueText={valueText}
        value={value}
        onChange={(score) => onChange(score as Score)}
      />
    </Column>
  );
}
