import { useEffect, useState } from 'react';
import { logError } from '../common/logError';
import { useOnForeground } from '../common/useOnForeground';
import { useServices } from '../common/useServices';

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
