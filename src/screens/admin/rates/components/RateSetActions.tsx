import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { RateSetSummary } from '@/api';
import { activateRateSetMutation, deleteRateSetMutation } from '@/api/@tanstack/react-query.gen';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

import { getDeletionKey } from '../hooks/useRateItems';

interface RateSetActionsProps {
  /** A set that is not active. */
  rateSet: RateSetSummary;
  onDiscarded: () => void;
}

export function RateSetActions({ rateSet, onDiscarded }: RateSetActionsProps): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const [openDialog, setOpenDialog] = useState<'activate' | 'discard' | null>(null);
  const path = { id: rateSet.id };

  const activation = useMutation({
    ...activateRateSetMutation(),
    onSuccess: () => {
      setOpenDialog(null);
      showMessage('Rate set activated');
    },
  });
  const deletion = useMutation({
    ...deleteRateSetMutation(),
    mutationKey: getDeletionKey(rateSet.id),
    // Back to this page then fetches again, and shows that the set is gone.
    gcTime: 0,
    onSuccess: () => {
      showMessage('Draft discarded');
      onDiscarded();
    },
  });

  return (
    <>
      {rateSet.activatedAt === null && (
        <Button
          label="Discard draft"
          variant="outlined"
          tone="error"
          onPress={() => setOpenDialog('discard')}
        />
      )}
      <Button
        label="Activate"
        icon="check"
        tone="success"
        onPress={() => setOpenDialog('activate')}
      />
      {openDialog === 'activate' && (
        <ConfirmDialog
          title={`Activate “${rateSet.name}”?`}
          message="Surveys that start from now on will use it. Surveys that have started keep their current rates, and saved repair lines never change."
          confirmLabel={`Activate ${formatCount(rateSet.itemCount, 'rate')}`}
          tone="success"
          isBusy={activation.isPending}
          error={activation.error}
          onConfirm={() => activation.mutate({ client, path })}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'discard' && (
        <ConfirmDialog
          title={`Discard “${rateSet.name}”?`}
          message={`This deletes the draft and its ${formatCount(rateSet.itemCount, 'rate')}. No survey has used it.`}
          confirmLabel="Discard"
          tone="error"
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate({ client, path })}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
