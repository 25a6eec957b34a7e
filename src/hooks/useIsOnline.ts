import { useEffect, useState } from 'react';
import { useContainer } from './useContainer';

export function useIsOnline(): boolean {
  const { networkMonitor } = useContainer().services;
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    void networkMonitor.isOnline().then(setIsOnline);
    return networkMonitor.subscribe(setIsOnline);
  }, [networkMonitor]);

  return isOnline;
}
