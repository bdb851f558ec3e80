import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';

export function MissingRatesNotice(): ReactElement {
  const navigation = useAdminNavigation();
  return (
    <Notice
      tone="warning"
      title="No rate set is active."
      action={{ label: 'Add rates', onPress: () => navigation.navigate('RateSetList') }}
    >
      Surveyors cannot price repairs until you activate one.
    </Notice>
  );
}
