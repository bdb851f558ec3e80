import type { ReactElement } from 'react';

import { classifyError } from '@/core/transport/requestFailure';
import type { Tone } from '@/theme/tokens';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';

export interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Use `error` for a destructive action. */
  tone?: Tone;
  isBusy?: boolean;
  disabled?: boolean;
  /** The last attempt's error, such as a mutation's `error`. */
  error?: unknown;
  onConfirm: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone,
  isBusy = false,
  disabled,
  error,
  onConfirm,
  onClose,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  function closeUnlessBusy(): void {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={closeUnlessBusy}
      actions={
        <>
          <Button label={cancelLabel} variant="text" disabled={isBusy} onPress={onClose} />
          <Button
            label={confirmLabel}
            tone={tone}
            isBusy={isBusy}
            disabled={disabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      {message !== undefined && <Text variant="bodyLarge">{message}</Text>}
      {Boolean(error) && <Notice tone="error">{classifyError(error).message}</Notice>}
      {children}
    </Dialog>
  );
}
