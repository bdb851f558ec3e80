import { signInByEmail } from '@test/real-server/devInbox';

import accounts from '../../dev/accounts.json';
import { API_URL } from '../support/environment';

/** Runs once, because the server rate-limits codes. Workers inherit `DEMO_SESSIONS`. */
export default async function signInDemoUsers() {
  process.env.DEMO_SESSIONS = JSON.stringify({
    admin: await signInByEmail(API_URL, accounts.admin.email),
    surveyor: await signInByEmail(API_URL, accounts.surveyor.email),
  });
}
