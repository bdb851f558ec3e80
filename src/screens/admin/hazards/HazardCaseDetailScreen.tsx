import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getHazardCaseOptions } from '@/api/@tanstack/react-query.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Row, Stack } from '@/components/ui/Stack';
import { joinDetails, splitAddress } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import type { AdminStackParams } from '@/screens/routes';

import { CaseDetailsCard } from './components/CaseDetailsCard';
import { CaseKindBadge } from './components/CaseKindBadge';
import { CaseNotices } from './components/CaseNotices';
import { CloseCaseDialog } from './components/CloseCaseDialog';
import { EvidenceCard } from './components/EvidenceCard';
import { LinkedRepairsCard } from './components/LinkedRepairsCard';
import { TargetsCard } from './components/TargetsCard';

export function HazardCaseDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<AdminStackParams, 'HazardCaseDetail'>): ReactElement {
  const client = useApiClient();
  const { isWide } = useBreakpoints();
  const [isClosing, setIsClosing] = useState(false);
  const query = useQuery(getHazardCaseOptions({ client, path: { id: route.params.hazardCaseId } }));
  const { property, kind, title, closedAt } = query.data ?? {};
  const Columns = isWide ? Row : Stack;

  return (
    <AdminPage
      title={property ? splitAddress(property.address).addressLine : 'Hazard case'}
      subtitle={joinDetails(
        kind !== 'severe_damp' && title,
        property?.postcode,
        property?.reference,
      )}
      badge={kind && <CaseKindBadge kind={kind} />}
      backLink={{
        label: 'Back to Hazards',
        onPress: () => navigation.popTo('HazardCaseList', undefined, { merge: true }),
      }}
      actions={
        closedAt === null && (
          <Button label="Close case" icon="check" onPress={() => setIsClosing(true)} />
        )
      }
    >
      <QueryView query={query}>
        {(hazardCase) => (
          <>
            <CaseNotices hazardCase={hazardCase} />
            <Columns gap="lg" align="stretch">
              <Stack gap="lg" flex={isWide ? 2 : undefined}>
                <TargetsCard hazardCase={hazardCase} />
                <EvidenceCard hazardCase={hazardCase} />
                <LinkedRepairsCard repairLines={hazardCase.repairLines} />
              </Stack>
              <Stack flex={isWide ? 1 : undefined}>
                <CaseDetailsCard hazardCase={hazardCase} />
              </Stack>
            </Columns>
            {isClosing && (
              <CloseCaseDialog hazardCase={hazardCase} onClose={() => setIsClosing(false)} />
            )}
          </>
        )}
      </QueryView>
    </AdminPage>
  );
}
