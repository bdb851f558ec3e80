import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { SURVEY_STATUS_LABELS } from '@/domain/labels';
import { SidePanelSkeleton } from '@/screens/admin/components/SidePanelSkeleton';

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Row wrap gap="lg">
        {Object.keys(SURVEY_STATUS_LABELS).map((status) => (
          <Card key={status} style={styles.statCard}>
            <Skeleton width="55%" />
            <Skeleton width="35%" height={36} />
          </Card>
        ))}
      </Row>
      <SidePanelSkeleton panelSize="large" />
    </>
  );
}

const styles = StyleSheet.create({ statCard: { flexGrow: 1, flexBasis: 140 } });
