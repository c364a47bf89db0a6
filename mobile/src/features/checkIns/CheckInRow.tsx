import { router } from 'expo-router';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactElement } from 'react';
import { CHECK_IN_METRICS, type CheckIn } from '@/core/model';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { useI18n } from '@/i18n/useI18n';
import { ScoreBars } from './ScoreBars';

/** The scores that fit on one line. The screen-reader label has all of them. */
const VISIBLE_SCORE_COUNT = 3;

export function CheckInRow({ checkIn, title }: { checkIn: CheckIn; title: string }): ReactElement {
  const { t } = useI18n();
  const scoreTexts = CHECK_IN_METRICS.flatMap((metric) => {
    const score = checkIn[metric];
    if (score === null) return [];
    return t('checkIns.metricScore', { metric: t(`checkIns.metrics.${metric}`), score });
  });
  const scoreLine = scoreTexts.slice(0, VISIBLE_SCORE_COUNT).join(' · ');
  return (
    <ItemRow
      title={title}
      subtitle={checkIn.note ? `${scoreLine}\n${checkIn.note}` : scoreLine}
      subtitleLineCount={3}
      accessibilityLabel={[title, ...scoreTexts, checkIn.note].filter(Boolean).join(', ')}
      leading={<IconTile icon={Smile} />}
      trailing={<ScoreBars checkIn={checkIn} />}
      onPress={() => router.navigate(`/check-ins/${checkIn.day}`)}
    />
  );
}
