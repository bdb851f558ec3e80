import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { zCodeRequest } from '@/api/zod.gen';
import { FormTextField } from '@/components/forms/FormFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { StandalonePage } from '@/components/layout/StandalonePage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSessionState, useSessionStore } from '@/hooks/useSessionStore';

import { FailureNotice } from './FailureNotice';

// A keyboard's suggestion bar appends a space to the address.
const zEmailForm = z.object({ email: z.string().trim().pipe(zCodeRequest.shape.email) });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const sessionState = useSessionState();
  const form = useZodForm(zEmailForm, { email: initialEmail });
  const requestCode = useMutation({
    mutationFn: useSessionStore().requestCode,
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const submitForm = form.handleSubmit(({ email }) => requestCode.mutate(email));

  return (
    <StandalonePage title="Sign in" description="We will send a one-time code to your work email.">
      {sessionState.status === 'expired' && (
        <Notice tone="warning" title="You were signed out.">
          {sessionState.reason}
        </Notice>
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {requestCode.isError && <FailureNotice error={requestCode.error} onRetry={submitForm} />}
      <Button label="Send code" isBusy={requestCode.isPending} onPress={submitForm} />
    </StandalonePage>
  );
}
