import { buildSession } from '@test/builders/sessions';

import { resolvePath } from './redirects';

const STATES = {
  anonymous: { status: 'absent' },
  signedOut: { status: 'signedOut' },
  expired: { status: 'expired', reason: '' },
  admin: { status: 'active', session: buildSession({ role: 'admin' }) },
  surveyor: { status: 'active', session: buildSession({ role: 'surveyor' }) },
};

it.each([
  ['anonymous', '/', '/sign-in'],
  ['anonymous', '/dashboard?a=1&b=2', '/sign-in?next=%2Fdashboard%3Fa%3D1%26b%3D2'],
  ['anonymous', '/sign-in?next=%2Fdashboard', '/sign-in?next=%2Fdashboard'],
  ['expired', '/dashboard', '/sign-in?next=%2Fdashboard'],
  ['signedOut', '/dashboard/account', '/sign-in'],
  ['admin', '/', '/dashboard'],
  ['admin', '/sign-in', '/dashboard'],
  ['admin', '/sign-in?next=%2Fdashboard%3Fa%3D1%26b%3D2', '/dashboard?a=1&b=2'],
  ['admin', '/my-surveys/sync', '/dashboard'],
  ['admin', '/unknown', '/unknown'],
  ['surveyor', '/', '/my-surveys'],
  ['surveyor', '/dashboard/users', '/dashboard-refused'],
  ['surveyor', 'dashboard', '/dashboard-refused'],
  ['surveyor', '/sign-in?next=%2Fdashboard', '/dashboard-refused'],
])('sends %s from %s to %s', (stateName, path, expectedPath) => {
  expect(resolvePath(path, STATES[stateName])).toBe(expectedPath);
});
