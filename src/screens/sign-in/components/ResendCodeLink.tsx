import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Link } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { useSessionStore } from '@/hooks/useSessionStore';
import { useSnackbar } from '@/hooks/useSnackbar';

import { useCountdown } from '../hooks/useCountdown';

// The server ignores a repeated code request within this interval.
const RESEND_INTERVAL_SECONDS = 30;

interface ResendCodeLinkProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeLink({ email, onResent }: ResendCodeLinkProps): ReactElement {
  const { showMessage, showError } = useSnackbar();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_INTERVAL_SECONDS);
  const resendCode = useMutation({
    mutationFn: useSessionStore().requestCode,
    onError: showError,
    onSuccess() {
      restartCountdown();
      showMessage('New code sent.');
      onResent();
    },
  });

  if (remainingSeconds > 0) {
    return <Text tone="neutral">Resend in 0:{String(remainingSeconds).padStart(2, '0')}</Text>;
  }
  if (resendCode.isPending) {
    return <Text tone="neutral">Sending…</Text>;
  }
  return <Link role="button" label="Resend code" onPress={() => resendCode.mutate(email)} />;
}
