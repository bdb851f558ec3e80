import type { ReactElement } from 'react';

import type { HazardCaseSummary } from '@/api';
import { Notice } from '@/components/ui/Notice';
import { formatCount, splitAddress } from '@/domain/formatting';
import { describeDueTime } from '@/domain/hazardCases';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';

import { useHazardCaseOverview } from '../hooks/useHazardCaseOverview';

function describeEmergency(
  { title, property }: HazardCaseSummary,
  dueAt: string,
  now: Date,
): string {
  const { state, text } = describeDueTime(dueAt, now);
  const target = state === 'overdue' ? `making it safe is ${text}` : `${text} to make it safe`;
  return `${title} at ${splitAddress(property.address).addressLine}: ${target}.`;
}

/** Renders nothing unless an open emergency has yet to be made safe. */
export function EmergencyBanner(): ReactElement | null {
  const navigation = useAdminNavigation();
  const { data: overview } = useHazardCaseOverview();
  const now = useCurrentTime();

  if (!overview?.nextEmergency?.makeSafeDueAt) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="alert"
      title={`${formatCount(overview.emergencyCount, 'emergency hazard')}.`}
      action={{
        label: 'Open hazards',
        onPress: () => navigation.navigate('HazardCaseList', { kind: 'emergency' }),
      }}
    >
      {describeEmergency(overview.nextEmergency, overview.nextEmergency.makeSafeDueAt, now)}
    </Notice>
  );
}
