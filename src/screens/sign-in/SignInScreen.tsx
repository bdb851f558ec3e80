import { type ReactElement, useState } from 'react';

import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  if (isCodeSent) {
    return <CodeStep email={email} onBack={() => setProgress({ email, isCodeSent: false })} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
