import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { StandalonePage } from '@/components/layout/StandalonePage';
import { Button } from '@/components/ui/Button';
import { Link } from '@/components/ui/Link';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { classifyError } from '@/core/transport/requestFailure';
import { useSessionStore } from '@/hooks/useSessionStore';

import { CODE_LENGTH, CodeField } from './CodeField';
import { FailureNotice } from './FailureNotice';
import { ResendCodeLink } from './ResendCodeLink';
import { useHardwareBack } from '../hooks/useHardwareBack';

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const signIn = useMutation({
    mutationFn: useSessionStore().signIn,
    onError(error) {
      const failure = classifyError(error);
      if (failure.code === 'invalid_code') {
        setCode('');
        setFieldError(failure.message);
      }
    },
  });
  const failureCode = signIn.error && classifyError(signIn.error).code;
  const emailText = (
    <Text variant="bodyLarge" weight="bold">
      {email}
    </Text>
  );
  useHardwareBack(onBack);

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) {
      setFieldError(`Enter all ${CODE_LENGTH} digits.`);
    } else if (!signIn.isPending) {
      signIn.mutate({ email, code: enteredCode });
    }
  }

  function handleChange(enteredCode: string): void {
    setCode(enteredCode);
    setFieldError(undefined);
    if (enteredCode.length === CODE_LENGTH && enteredCode !== code) {
      submitCode(enteredCode);
    }
  }

  if (failureCode === 'no_org') {
    return (
      <StandalonePage
        title="No account yet"
        description={<>{emailText} is not part of an organisation on Gable.</>}
      >
        <Notice icon="email-outline">Ask your administrator for an invite.</Notice>
        <Button label="Use a different email" onPress={onBack} />
      </StandalonePage>
    );
  }

  return (
    <StandalonePage
      title="Check your email"
      description={
        <>
          We sent a {CODE_LENGTH}-digit code to {emailText}. It works for 10 minutes.
        </>
      }
    >
      <CodeField
        value={code}
        error={fieldError}
        onChange={handleChange}
        onSubmit={() => submitCode(code)}
      />
      {signIn.isError && failureCode !== 'invalid_code' && (
        <FailureNotice error={signIn.error} onRetry={() => submitCode(code)} />
      )}
      <Button label="Sign in" isBusy={signIn.isPending} onPress={() => submitCode(code)} />
      <Row wrap justify="space-between">
        <Link role="button" label="Use a different email" onPress={onBack} />
        <ResendCodeLink email={email} onResent={() => handleChange('')} />
      </Row>
    </StandalonePage>
  );
}
