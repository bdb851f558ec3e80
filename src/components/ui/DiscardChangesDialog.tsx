import type { ReactElement } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

export function DiscardChangesDialog(
  props: Pick<ConfirmDialogProps, 'onConfirm' | 'onClose' | 'message'>,
): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      tone="error"
      maxWidth={400}
      {...props}
    />
  );
}
