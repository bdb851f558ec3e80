import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/ScreenBody';
import { ScreenFrame } from '@/components/layout/ScreenFrame';

import { AccountDetails } from './components/AccountDetails';

export function AccountView({ signOutWarning }: { signOutWarning?: string }): ReactElement {
  return (
    <ScreenFrame title="Account">
      <ScrollBody>
        <AccountDetails signOutWarning={signOutWarning} />
      </ScrollBody>
    </ScreenFrame>
  );
}
