import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { useDependencies } from '@/hooks/useDependencies';

import type { Autosave } from '../autosave';

/** Saves when the screen or the app is left, and asks before losing what cannot be saved. */
export function AutosaveGuard<Values>({
  autosave,
}: {
  autosave: Autosave<Values>;
}): ReactElement | null {
  const { store, flushDrafts } = autosave;
  const navigation = useNavigation();
  const { appLifecycle } = useDependencies();
  const status = useStore(store, (state) => state.status);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEffect(() => appLifecycle.subscribe(flushDrafts), [appLifecycle, flushDrafts]);
  useEffect(() => navigation.addListener('blur', flushDrafts), [navigation, flushDrafts]);
  useEffect(() => () => void flushDrafts(), [flushDrafts]);

  usePreventRemove(status !== 'saved', async ({ data }) => {
    if (await flushDrafts()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardAndLeave(action: NavigationAction): void {
    Object.keys(store.getState().drafts).forEach(autosave.discardDraft);
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <DiscardChangesDialog
        message={
          status === 'failed'
            ? 'Your latest changes could not be saved.'
            : 'A value needs correcting, so it has not been saved. Everything else is saved.'
        }
        onConfirm={() => discardAndLeave(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
