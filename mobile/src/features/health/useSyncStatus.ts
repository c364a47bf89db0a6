import { useMutationState } from '@tanstack/react-query';
import { useToday } from '@/features/common/clock';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { SYNC_MUTATION_KEY } from './syncRequests';

type SyncState = 'off' | 'denied' | 'syncing' | 'failed' | 'waiting' | 'synced';

export function useSyncStatus(): { state: SyncState; text: string } {
  const { t, formatDateTime } = useI18n();
  const today = useToday();
  const { healthSyncOn, lastHealthSync } = useSettings();
  const latestSync = useMutationState({ filters: { mutationKey: SYNC_MUTATION_KEY } }).at(-1);
  const describe = (state: Exclude<SyncState, 'synced'>) => ({
    state,
    text: t(`health.status.${state}`),
  });

  if (!healthSyncOn) return describe(latestSync?.data === 'permissionDenied' ? 'denied' : 'off');
  if (latestSync?.status === 'pending') return describe('syncing');
  if (latestSync?.status === 'error') return describe('failed');
  if (lastHealthSync === null) return describe('waiting');
  const dateTime = formatDateTime(lastHealthSync, today);
  return { state: 'synced', text: t('health.status.synced', { dateTime }) };
}
