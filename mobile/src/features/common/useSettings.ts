import { useQuery } from '@tanstack/react-query';
import type { Settings } from '@/core/model';
import { readSettings } from '@/db/settings';
import { useServices } from './useServices';

export const SETTINGS_QUERY_KEY = ['settings'];

/** Has no loading state: the lock and the first-launch guard need it on the first frame. */
export function useSettings(): Settings {
  const { database } = useServices();
  const read = () => readSettings(database);
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: read, initialData: read }).data;
}
