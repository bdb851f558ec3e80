import { useState } from 'react';

import { useSnackbar } from '@/hooks/useSnackbar';

import { useSurveyorServices } from './useSurveyorServices';

export interface ManualSync {
  isSyncing: boolean;
  startSync: () => Promise<void>;
}

/** A sync that the surveyor asked for. Unlike an automatic one, it reports its failure. */
export function useManualSync(): ManualSync {
  const { syncEngine, syncStore } = useSurveyorServices();
  const { showMessage } = useSnackbar();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync(): Promise<void> {
    setIsSyncing(true);
    await syncEngine.requestSync('manual');
    setIsSyncing(false);
    const { failureMessage } = syncStore.getState();
    if (failureMessage !== null) {
      showMessage(failureMessage);
    }
  }

  return { isSyncing, startSync };
}
