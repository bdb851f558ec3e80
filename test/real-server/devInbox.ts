import { requestCode, verifyCode } from '@/api';
import { createApiClient } from '@/core/transport/apiClient';

import { waitUntil } from '../waitUntil';

/** Newest first. */
export async function listMail(
  serverUrl: string,
  recipient: string,
): Promise<{ subject: string; body: string; code: string | null }[]> {
  const response = await fetch(`${serverUrl}/dev/inbox?${new URLSearchParams({ recipient })}`);
  return response.json();
}

/** Calls `sendRequest`, and returns the code that it causes to be mailed to `email`. */
export async function receiveCode(
  serverUrl: string,
  email: string,
  sendRequest: () => Promise<unknown>,
) {
  const readLatestCode = async () =>
    (await listMail(serverUrl, email)).find(({ code }) => code)?.code;
  const previousCode = await readLatestCode();
  await sendRequest();
  return waitUntil(async () => {
    const latestCode = await readLatestCode();
    return latestCode !== previousCode && latestCode!;
  });
}

export async function signInByEmail(serverUrl: string, email: string) {
  const client = createApiClient({ apiUrl: serverUrl, token: null });
  const code = await receiveCode(serverUrl, email, () => requestCode({ client, body: { email } }));
  const { data } = await verifyCode({ client, body: { email, code } });
  return { ...data, token: data.token! };
}
