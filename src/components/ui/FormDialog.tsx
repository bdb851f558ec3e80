import { type ReactElement, useState } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { DiscardChangesDialog } from './DiscardChangesDialog';

interface FormDialogProps extends Omit<ConfirmDialogProps, 'confirmLabel' | 'onConfirm'> {
  submitLabel: string;
  onSubmit: () => void;
  /** When true, closing asks for confirmation. */
  isDirty?: boolean;
}

export function FormDialog({
  submitLabel,
  onSubmit,
  isDirty = false,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <ConfirmDialog
      maxWidth={560}
      {...dialogProps}
      confirmLabel={submitLabel}
      onConfirm={onSubmit}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardChangesDialog onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </ConfirmDialog>
  );
}
