import { toLocalDate } from '@/core/calendar';
import { useNow } from '@/features/common/clock';
import { useHasPro } from '@/features/common/useProAccess';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';

export function usePlanStatusText(): string {
  const { t, formatDate } = useI18n();
  const { proExpiresAt } = useSettings();
  const hasPro = useHasPro();
  const now = useNow();
  if (proExpiresAt === null) return t(hasPro ? 'pro.status.active' : 'pro.status.free');

  const expiresAt = new Date(proExpiresAt);
  const date = formatDate(toLocalDate(expiresAt), 'withYear');
  if (hasPro) return t('pro.status.activeUntil', { date });
  // A refunded plan is inactive although its expiry is still ahead.
  return expiresAt <= now ? t('pro.status.expired', { date }) : t('pro.status.free');
}
