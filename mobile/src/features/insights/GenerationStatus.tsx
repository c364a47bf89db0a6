import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { MILLISECONDS_PER_DAY, toTimeOfDay } from '@/core/calendar';
import { INSIGHTS_DAILY_LIMIT, INSIGHTS_TIMEOUT_MILLISECONDS } from '@/core/insightsContract';
import { Column } from '@/design/Layout';
import { Notice } from '@/design/Notice';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';
import { useAnnouncement } from '@/design/useAnnouncement';
import { useNow } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import type { GenerationState } from './useInsightGeneration';

interface GenerationStatusProps {
  state: GenerationState;
  hasClient: boolean;
  isOnline: boolean;
}

const PROGRESS_INTERVAL_MILLISECONDS = 250;

/** The progress, or the one reason that matters most why there is no new card. */
export function GenerationStatus({
  state,
  hasClient,
  isOnline,
}: GenerationStatusProps): ReactElement | null {
  const { t } = useI18n();
  if (state.status === 'pending') return <GenerationProgress />;
  if (state.status === 'unsaved') {
    const message = t('insights.failure.unsavedMessage');
    return <Notice tone="error" title={t('insights.failure.unsaved')} message={message} />;
  }
  if (!hasClient) {
    const message = t('insights.unavailable.message');
    return <Notice tone="neutral" title={t('insights.unavailable.title')} message={message} />;
  }
  if (!isOnline) {
    const message = t('insights.offline.message');
    return (
      <Notice tone="warning" icon={WifiOff} title={t('insights.offline.title')} message={message} />
    );
  }
  if (state.status !== 'failed') return null;
  if (state.failure === 'dailyLimit') return <DailyLimitNotice />;
  const message = t('insights.failure.retryMessage');
  return <Notice tone="warning" title={t(`insights.failure.${state.failure}`)} message={message} />;
}

/** The proxy reports no progress, so the bar shows how much of the timeout has passed. */
function GenerationProgress(): ReactElement {
  const { t } = useI18n();
  const [elapsedMilliseconds, setElapsedMilliseconds] = useState(PROGRESS_INTERVAL_MILLISECONDS);
  useAnnouncement(t('insights.generating'));

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMilliseconds((elapsed) => elapsed + PROGRESS_INTERVAL_MILLISECONDS),
      PROGRESS_INTERVAL_MILLISECONDS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <Column gap="sm">
      <ProgressBar
        fraction={elapsedMilliseconds / INSIGHTS_TIMEOUT_MILLISECONDS}
        accessibilityLabel={t('insights.generating')}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('insights.generatingHint')}
      </Text>
    </Column>
  );
}

/** The count restarts at midnight UTC. The notice shows that in local time, and leaves by then. */
function DailyLimitNotice(): ReactElement | null {
  const { t, formatTime } = useI18n();
  const now = useNow();
  const [resetAt] = useState(
    () => new Date(Math.ceil(now.getTime() / MILLISECONDS_PER_DAY) * MILLISECONDS_PER_DAY),
  );
  if (now >= resetAt) return null;

  const time = formatTime(toTimeOfDay(resetAt));
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('insights.failure.dailyLimit')}
      message={t('insights.failure.dailyLimitMessage', { limit: INSIGHTS_DAILY_LIMIT, time })}
    />
  );
}
