import { useLayoutEffect, useState } from 'react';

import { useDependencies } from './useDependencies';

export function useIsConnected(): boolean {
  const { connectivity } = useDependencies();
  const [isConnected, setIsConnected] = useState(true);
  // The first report arrives before paint, so the offline banner does not shift a new screen.
  useLayoutEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
