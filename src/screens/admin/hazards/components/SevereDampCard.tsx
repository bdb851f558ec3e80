import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddressRow } from '@/components/ui/AddressRow';
import { Card } from '@/components/ui/Card';
import { Link } from '@/components/ui/Link';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { EmptyView } from '@/components/ui/StateViews';
import { formatInteger } from '@/domain/formatting';
import { describeDampRooms } from '@/domain/hazardCases';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';

import { DeadlineBadge } from './DeadlineBadge';
import { useHazardCaseOverview } from '../hooks/useHazardCaseOverview';

const SKELETON_WIDTHS = ['70%', '55%', '65%'] as const;

export function SevereDampCard(): ReactElement {
  const navigation = useAdminNavigation();
  const query = useHazardCaseOverview();
  const propertyCount = query.data?.severeDampPropertyCount ?? 0;

  return (
    <Card
      title="Severe damp"
      isFlush
      style={styles.card}
      trailing={
        propertyCount > 0 && (
          <Link
            label={`View all ${formatInteger(propertyCount)}`}
            onPress={() => navigation.navigate('PropertyList', { severeDamp: 'true' })}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={SKELETON_WIDTHS.map((width) => (
          <ListRow key={width} title={<Skeleton width={width} />} />
        ))}
      >
        {({ severeDampCases }) => (
          <View>
            {severeDampCases.length === 0 && (
              <EmptyView icon="water-check" tone="success" title="No open severe damp" />
            )}
            {severeDampCases.map((hazardCase) => (
              <AddressRow
                key={hazardCase.id}
                address={hazardCase.property.address}
                tone="error"
                subtitle={describeDampRooms(hazardCase)}
                trailing={<DeadlineBadge hazardCase={hazardCase} />}
                onPress={() =>
                  navigation.navigate('HazardCaseDetail', { hazardCaseId: hazardCase.id })
                }
              />
            ))}
          </View>
        )}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
