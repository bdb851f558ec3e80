import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

export function EmergencyNotice({ onAddHazard }: { onAddHazard?: () => void }): ReactElement {
  return (
    <Notice
      tone="error"
      icon="phone-alert"
      title="Phone the office now."
      action={onAddHazard && { label: 'Also record a hazard', onPress: onAddHazard }}
    >
      An emergency cannot wait for this survey to sync.
    </Notice>
  );
}
