import type { ReactElement } from 'react';

import type { HazardCaseSummary } from '@/api';
import type { Column } from '@/components/table/columns';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/formatting';
import { describeDampRooms, hasTarget } from '@/domain/hazardCases';
import { PropertyCell } from '@/screens/admin/components/PropertyCell';

import { CaseKindBadge } from './CaseKindBadge';
import { DeadlineBadge } from './DeadlineBadge';

function renderFinding(hazardCase: HazardCaseSummary): ReactElement {
  const { hazard, title, findingState } = hazardCase;
  const isCurrent = findingState === 'current';
  const detail = isCurrent ? hazard?.description : `Since ${findingState} by the surveyor`;
  return (
    <>
      <Text>{hazard ? title : describeDampRooms(hazardCase)}</Text>
      {Boolean(detail) && (
        <Text variant="caption" tone={isCurrent ? 'neutral' : 'warning'} numberOfLines={1}>
          {detail}
        </Text>
      )}
    </>
  );
}

function describeProgress({ steps }: HazardCaseSummary): string {
  const requiredSteps = steps.filter(hasTarget);
  return `${requiredSteps.filter((step) => step.completedAt).length} of ${requiredSteps.length}`;
}

const COLUMNS: Column<HazardCaseSummary>[] = [
  {
    title: 'Property',
    flex: 2,
    minWidth: 112,
    renderCell: ({ property }) => <PropertyCell property={property} />,
  },
  { title: 'Kind', width: 116, renderCell: ({ kind }) => <CaseKindBadge kind={kind} /> },
  {
    title: 'Finding',
    flex: 3,
    renderCell: renderFinding,
  },
  {
    title: 'Found',
    width: 100,
    isWideOnly: true,
    renderCell: ({ foundAt }) => formatDate(foundAt),
  },
  {
    title: 'Steps done',
    width: 92,
    isWideOnly: true,
    isTableOnly: true,
    renderCell: describeProgress,
  },
];

export function buildHazardCaseColumns(isClosed: boolean): Column<HazardCaseSummary>[] {
  return [
    ...COLUMNS,
    {
      title: isClosed ? 'Status' : 'Next target',
      width: 172,
      renderCell: (hazardCase) => <DeadlineBadge hazardCase={hazardCase} />,
    },
  ];
}
