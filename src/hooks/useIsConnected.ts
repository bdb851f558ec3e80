import { useEffect, useState } from 'react';

import { useDependencies } from './useDependencies';

export function useIsConnected(): boolean {
  const { connectivity } = useDependencies();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
