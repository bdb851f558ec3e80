import type { ReactElement } from 'react';

import type { ElementFindingRecord, PreviousGrade } from '@/api';
import { CaptionedText } from '@/components/table/CaptionedText';
import type { Column } from '@/components/table/columns';
import { Table } from '@/components/table/Table';
import { Card } from '@/components/ui/Card';
import { GradeBadge } from '@/components/ui/DomainBadges';
import { formatCount, joinDetails } from '@/domain/formatting';
import { formatGrade, getElementLabel } from '@/domain/labels';

import { EmptyCard } from './EmptyCard';
import { buildEvidenceColumns } from './evidenceColumns';
import { useReview } from '../../hooks/useReview';

interface ElementRow {
  label: string;
  finding?: ElementFindingRecord;
  previous?: PreviousGrade;
}

function renderElement({ label, previous }: ElementRow): ReactElement {
  return (
    <CaptionedText weight="medium" caption={previous ? `was ${formatGrade(previous.grade)}` : ''}>
      {label}
    </CaptionedText>
  );
}

function renderRenewal({ finding }: ElementRow): ReactElement | null {
  const { renewalYear = null, remainingLifeYears = null } = finding ?? {};
  if (renewalYear === null && remainingLifeYears === null) {
    return null;
  }
  return (
    <CaptionedText
      caption={remainingLifeYears === null ? '' : `${formatCount(remainingLifeYears, 'year')} left`}
    >
      {renewalYear}
    </CaptionedText>
  );
}

const COLUMNS: Column<ElementRow>[] = [
  { title: 'Element', flex: 1.25, minWidth: 84, renderCell: renderElement },
  {
    title: 'Condition',
    width: 90,
    renderCell: ({ finding }) => (
      <GradeBadge grade={finding?.grade ?? null} notPresent={finding?.notPresent} />
    ),
  },
  { title: 'Renewal', width: 76, renderCell: renderRenewal },
];

function describeProgress(rows: ElementRow[]): string {
  const notPresentCount = rows.filter(({ finding }) => finding?.notPresent).length;
  const gradedCount = rows.filter(({ finding }) => finding?.grade && !finding.notPresent).length;
  const ungradedCount = rows.length - gradedCount - notPresentCount;
  return joinDetails(
    `${gradedCount} graded`,
    notPresentCount > 0 && `${notPresentCount} not present`,
    ungradedCount > 0 && `${ungradedCount} to do`,
  );
}

export function ElementsCard(): ReactElement {
  const review = useReview();
  const { elementKeys, elementFindings, previousGrades } = review.survey;
  if (elementFindings.length === 0) {
    return <EmptyCard title="Elements" />;
  }

  const rows: ElementRow[] = elementKeys.map((key) => ({
    label: getElementLabel(review.referenceData, key),
    finding: elementFindings.find(({ element }) => element === key),
    previous: previousGrades.find(({ element }) => element === key),
  }));
  return (
    <Card isFlush title="Elements" trailing={describeProgress(rows)}>
      <Table
        label="Elements"
        columns={[...COLUMNS, ...buildEvidenceColumns(review, (row: ElementRow) => row.finding)]}
        items={rows}
        getKey={({ label }) => label}
      />
    </Card>
  );
}
