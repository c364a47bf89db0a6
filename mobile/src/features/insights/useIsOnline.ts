import { useEffect, useState } from 'react';
import { logError } from '@/features/common/logError';
import { useOnForeground } from '@/features/common/useOnForeground';
import { useServices } from '@/features/common/useServices';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    connectivity.checkOnline().then(setIsOnline, logError);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  // A suspended app receives no change events.
  useOnForeground(() => void connectivity.checkOnline().then(setIsOnline, logError));

  return isOnline;
}
