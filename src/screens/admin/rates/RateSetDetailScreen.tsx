import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AdminPage } from '@/components/layout/AdminPage';
import { formatCount, formatDate, joinDetails } from '@/domain/formatting';
import { NotFoundGuard } from '@/screens/admin/components/NotFoundGuard';
import { useBackLink } from '@/screens/admin/hooks/useBackLink';
import type { AdminStackParams } from '@/screens/routes';

import { RateItemTable } from './components/RateItemTable';
import { RateSetActions } from './components/RateSetActions';
import { RateSetBadge } from './components/RateSetBadge';
import { useRateItems } from './hooks/useRateItems';

export function RateSetDetailScreen({
  route,
}: NativeStackScreenProps<AdminStackParams, 'RateSetDetail'>): ReactElement {
  const { rateSetId } = route.params;
  const { query } = useRateItems(rateSetId);
  const rateSet = query.data?.rateSet;
  const backLink = useBackLink('RateSetList');

  return (
    <AdminPage
      title={rateSet?.name ?? 'Rate set'}
      subtitle={
        rateSet &&
        joinDetails(
          `${formatCount(rateSet.itemCount, 'rate')}, excluding VAT`,
          `Imported ${formatDate(rateSet.importedAt)}`,
        )
      }
      badge={rateSet && <RateSetBadge rateSet={rateSet} />}
      backLink={backLink}
      actions={
        rateSet &&
        !rateSet.active && <RateSetActions rateSet={rateSet} onDiscarded={backLink.onPress} />
      }
    >
      <NotFoundGuard error={query.error} onOpenList={backLink.onPress}>
        <RateItemTable rateSetId={rateSetId} />
      </NotFoundGuard>
    </AdminPage>
  );
}
