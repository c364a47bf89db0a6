import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { readSettings } from '@/db/settings';
import { LOGBOOK_QUERY_KEY } from './logbookQueries';
import { useServices } from './useServices';
import { SETTINGS_QUERY_KEY } from './useSettings';

const changeListeners = new Set<() => void>();

/** Returns the function to call after a write that did not go through `useLogbookMutation`. */
export function useNotifyLogbookChanged(): () => void {
  const queryClient = useQueryClient();
  const { database } = useServices();
  return () => {
    // Synchronous, so that a screen opened by the same event handler sees the new settings.
    queryClient.setQueryData(SETTINGS_QUERY_KEY, readSettings(database));
    void queryClient.invalidateQueries({ queryKey: [LOGBOOK_QUERY_KEY] });
    changeListeners.forEach((listener) => listener());
  };
}

/** Calls `listener` after every committed write and undo. */
export function useOnLogbookChange(listener: () => void): void {
  const onChange = useEffectEvent(listener);
  useEffect(() => {
    const changeListener = () => onChange();
    changeListeners.add(changeListener);
    return () => {
      changeListeners.delete(changeListener);
    };
  }, []);
}
