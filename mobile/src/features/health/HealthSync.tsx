import { useMutation } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useNotifyLogbookChanged } from '@/features/common/logbookChanges';
import { logError } from '@/features/common/logError';
import { useHasPendingUndo, useShowToast } from '@/features/common/toasts';
import { useOnForeground } from '@/features/common/useOnForeground';
import { useHasPro } from '@/features/common/useProAccess';
import { useServices } from '@/features/common/useServices';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import type { HealthClient } from '@/services/health/HealthClient';
import { subscribeToSyncRequests, SYNC_MUTATION_KEY } from './syncRequests';
import { syncWeights, type SyncOptions } from './syncWeights';

const ROUTINE_SYNC: SyncOptions = { readsAllSamples: false };

/** Syncs at launch, when the setting is switched on, on foreground and when an Undo expires. */
export function HealthSync(): ReactElement | null {
  const { health } = useServices();
  return health && <SyncRunner health={health} />;
}

function SyncRunner({ health }: { health: HealthClient }): null {
  const { t } = useI18n();
  const { database, createId } = useServices();
  const { healthSyncOn } = useSettings();
  const isEnabled = useHasPro() && healthSyncOn;
  const hasPendingUndo = useHasPendingUndo();
  const notifyLogbookChanged = useNotifyLogbookChanged();
  const showToast = useShowToast();

  // A running sync needs the current value, not the one from the render that started it.
  const hasPendingUndoRef = useRef(hasPendingUndo);
  useLayoutEffect(() => {
    hasPendingUndoRef.current = hasPendingUndo;
  }, [hasPendingUndo]);

  const { mutate: sync } = useMutation({
    mutationKey: SYNC_MUTATION_KEY,
    // Mutations with the same scope run one at a time.
    scope: { id: 'health' },
    mutationFn: (options: SyncOptions) => {
      const isUndoPending = () => hasPendingUndoRef.current;
      return syncWeights({ database, health, createId, isUndoPending }, options);
    },
    onSuccess: (outcome) => {
      if (outcome !== 'permissionDenied') return;
      showToast({ message: t('health.deniedToast'), isError: true });
    },
    onError: (error) => logError(error),
    onSettled: () => notifyLogbookChanged(),
  });

  const canSync = isEnabled && !hasPendingUndo;
  useEffect(() => {
    if (canSync) sync(ROUTINE_SYNC);
  }, [canSync, sync]);
  useOnForeground(() => canSync && sync(ROUTINE_SYNC));
  useEffect(() => subscribeToSyncRequests(sync), [sync]);
  return null;
}
