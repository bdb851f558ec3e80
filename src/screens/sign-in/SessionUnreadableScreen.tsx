import { type ReactElement, useEffect } from 'react';

import { StandalonePage } from '@/components/layout/StandalonePage';
import { Button } from '@/components/ui/Button';
import { useDependencies } from '@/hooks/useDependencies';
import { useSessionStore } from '@/hooks/useSessionStore';

export function SessionUnreadableScreen(): ReactElement {
  const { appLifecycle } = useDependencies();
  const { restoreSession, skipRestore } = useSessionStore();

  // iOS can launch the app before the first unlock, when the keychain is still closed.
  useEffect(() => appLifecycle.subscribe(restoreSession), [appLifecycle, restoreSession]);

  return (
    <StandalonePage
      title="Can't open your account"
      description="Gable could not read your sign-in on this device. Your saved work is safe."
    >
      <Button label="Retry" icon="refresh" onPress={restoreSession} />
      <Button label="Sign in again" variant="text" onPress={skipRestore} />
    </StandalonePage>
  );
}
