import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getHazardCaseOptions } from '@/api/@tanstack/react-query.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { joinDetails, splitAddress } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { NotFoundGuard } from '@/screens/admin/components/NotFoundGuard';
import { SidePanelLayout } from '@/screens/admin/components/SidePanelLayout';
import { SidePanelSkeleton } from '@/screens/admin/components/SidePanelSkeleton';
import { useBackLink } from '@/screens/admin/hooks/useBackLink';
import type { AdminStackParams } from '@/screens/routes';

import { CaseDetailsCard } from './components/CaseDetailsCard';
import { CaseKindBadge } from './components/CaseKindBadge';
import { CaseNotices } from './components/CaseNotices';
import { CloseCaseDialog } from './components/CloseCaseDialog';
import { EvidenceCard } from './components/EvidenceCard';
import { LinkedRepairsCard } from './components/LinkedRepairsCard';
import { TargetsCard } from './components/TargetsCard';

export function HazardCaseDetailScreen({
  route,
}: NativeStackScreenProps<AdminStackParams, 'HazardCaseDetail'>): ReactElement {
  const client = useApiClient();
  const backLink = useBackLink('HazardCaseList');
  const [isClosing, setIsClosing] = useState(false);
  const query = useQuery(getHazardCaseOptions({ client, path: { id: route.params.hazardCaseId } }));
  const { property, kind, title, closedAt } = query.data ?? {};

  return (
    <AdminPage
      title={property ? splitAddress(property.address).addressLine : 'Hazard case'}
      subtitle={joinDetails(
        kind !== 'severe_damp' && title,
        property?.postcode,
        property?.reference,
      )}
      badge={kind && <CaseKindBadge kind={kind} />}
      backLink={backLink}
      actions={
        closedAt === null && (
          <Button label="Close case" icon="check" onPress={() => setIsClosing(true)} />
        )
      }
    >
      <NotFoundGuard error={query.error} onOpenList={backLink.onPress}>
        <QueryView query={query} skeleton={<SidePanelSkeleton panelSize="large" />}>
          {(hazardCase) => (
            <>
              <CaseNotices hazardCase={hazardCase} />
              <SidePanelLayout
                panelSize="large"
                panel={<CaseDetailsCard hazardCase={hazardCase} />}
              >
                <TargetsCard hazardCase={hazardCase} />
                <EvidenceCard hazardCase={hazardCase} />
                <LinkedRepairsCard repairLines={hazardCase.repairLines} />
              </SidePanelLayout>
              {isClosing && (
                <CloseCaseDialog hazardCase={hazardCase} onClose={() => setIsClosing(false)} />
              )}
            </>
          )}
        </QueryView>
      </NotFoundGuard>
    </AdminPage>
  );
}
