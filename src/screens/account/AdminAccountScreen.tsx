import type { ReactElement } from 'react';

import { AdminPage } from '@/components/layout/AdminPage';

import { AccountDetails } from './components/AccountDetails';

export function AdminAccountScreen(): ReactElement {
  return (
    <AdminPage title="Account">
      <AccountDetails />
    </AdminPage>
  );
}
