import { requestCode, verifyCode } from '@/api';
import { createApiClient } from '@/core/transport/apiClient';
import { waitUntil } from '@test/real-server/serverProcess';

import accounts from '../../dev/accounts.json';
import { fetchLatestCode } from '../../dev/toolbar/inbox';
import { API_URL } from '../support/environment';

async function signIn(email: string) {
  const client = createApiClient({ apiUrl: API_URL, token: null });
  await requestCode({ client, body: { email } });
  const { code } = await waitUntil(async () => (await fetchLatestCode(API_URL, email)) ?? false);
  return (await verifyCode({ client, body: { email, code } })).data;
}

/** Runs once, because the server rate-limits codes. Workers inherit `DEMO_SESSIONS`. */
export default async function signInDemoUsers() {
  process.env.DEMO_SESSIONS = JSON.stringify({
    admin: await signIn(accounts.admin.email),
    surveyor: await signIn(accounts.surveyor.email),
  });
}
