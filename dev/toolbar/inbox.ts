import axios from 'axios';

import type { SessionStore } from '@/services/session/sessionStore';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 10;

export interface MailedCode {
  recipient: string;
  code: string;
}

export async function fetchLatestCode(
  apiUrl: string,
  recipient?: string,
): Promise<MailedCode | undefined> {
  const { data: messages } = await axios.get<{ recipient: string; code: string | null }[]>(
    `${apiUrl}/dev/inbox`,
    { params: { recipient }, timeout: 5_000 },
  );
  return messages.find((message): message is MailedCode => message.code !== null);
}

/** Signs in as a user does: requests a code, reads it from the dev inbox and submits it. */
export async function signInWithMailedCode(
  sessionStore: SessionStore,
  apiUrl: string,
  email: string,
): Promise<void> {
  const previousCode = (await fetchLatestCode(apiUrl, email))?.code;
  await sessionStore.requestCode(email);

  // The server sends mail after it responds, and sends none while a recent code is unused.
  let code = previousCode;
  for (let pollCount = 0; code === previousCode && pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    code = (await fetchLatestCode(apiUrl, email))?.code;
  }
  if (code === undefined) {
    throw new Error(`The dev inbox has no code for ${email}`);
  }

  const sessionState = sessionStore.getState();
  if (sessionState.status === 'active') {
    await sessionState.session.connection.signOut();
  }
  await sessionStore.signIn({ email, code });
}
