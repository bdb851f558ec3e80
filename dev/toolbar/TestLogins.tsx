import { type ReactElement, useState } from 'react';

import { classifyError } from '@/core/transport/requestFailure';
import type { SessionStore } from '@/services/session/sessionStore';

import accounts from '../accounts.json';
import { signInWithMailedCode } from './inbox';
import { ToolbarChip } from './ToolbarChip';

const TEST_LOGINS = [
  { label: 'Surveyor', icon: 'account-hard-hat', email: accounts.surveyor.email },
  { label: 'Admin', icon: 'shield-account', email: accounts.admin.email },
] as const;

interface TestLoginsProps {
  apiUrl: string;
  sessionStore: SessionStore;
  activeEmail: string | undefined;
  onErrorChange: (message: string | null) => void;
}

export function TestLogins({
  apiUrl,
  sessionStore,
  activeEmail,
  onErrorChange,
}: TestLoginsProps): ReactElement[] {
  const [isSigningIn, setIsSigningIn] = useState(false);

  function signIn(email: string): void {
    setIsSigningIn(true);
    onErrorChange(null);
    signInWithMailedCode(sessionStore, apiUrl, email)
      .catch((error) => onErrorChange(`${apiUrl}: ${classifyError(error).message}`))
      .finally(() => setIsSigningIn(false));
  }

  return TEST_LOGINS.map(({ label, icon, email }) => (
    <ToolbarChip
      key={email}
      icon={icon}
      label={label}
      aria-label={`Test login: ${label}`}
      isActive={email === activeEmail}
      disabled={isSigningIn || email === activeEmail}
      onPress={() => signIn(email)}
    />
  ));
}
