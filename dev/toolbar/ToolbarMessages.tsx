import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

import { fetchLatestCode, type MailedCode } from './inbox';
import type { DatabaseLock } from '../fakes/databaseLock';

const INBOX_POLL_INTERVAL_MS = 1_000;

export function LatestCode({ apiUrl }: { apiUrl: string }): ReactElement {
  const [mailedCode, setMailedCode] = useState<MailedCode>();

  useEffect(() => {
    const timer = setInterval(
      () => fetchLatestCode(apiUrl).then(setMailedCode, () => setMailedCode(undefined)),
      INBOX_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [apiUrl]);

  return (
    <Text variant="caption" selectable>
      {mailedCode
        ? `Latest code for ${mailedCode.recipient}: ${mailedCode.code}`
        : 'Choose a test login. Codes sent to example.org appear here.'}
    </Text>
  );
}

export function DatabaseLockNotice({
  databaseLock,
}: {
  databaseLock: DatabaseLock;
}): ReactElement | null {
  if (!useStore(databaseLock).isHeldByOtherTab) {
    return null;
  }
  return (
    <Notice tone="warning" title="The surveyor preview is open in another tab.">
      SQLite in a browser works in one tab at a time. Close the other tab to continue here.
    </Notice>
  );
}
