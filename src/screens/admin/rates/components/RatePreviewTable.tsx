import type { ReactElement, ReactNode } from 'react';

import type { RateImportReport, RatePreviewRow } from '@/api';
import type { Column } from '@/components/table/columns';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatCount, formatPence } from '@/domain/formatting';
import { describeRateChange } from '@/domain/rateChanges';
import { ReportTable } from '@/screens/admin/imports/components/ReportTable';

import { RATE_DESCRIPTION_COLUMNS } from './RateItemTable';

function renderChange({ currentRatePence, ratePence }: RatePreviewRow): ReactNode {
  if (currentRatePence === null) {
    return <Badge label="New" tone="primary" />;
  }
  const { label, isLarge } = describeRateChange(currentRatePence, ratePence);
  return isLarge ? <Badge label={label} tone="warning" /> : label;
}

const COLUMNS: Column<RatePreviewRow>[] = [
  ...RATE_DESCRIPTION_COLUMNS,
  {
    title: 'Current rate',
    flex: 1.3,
    align: 'right',
    renderCell: ({ currentRatePence }) =>
      currentRatePence !== null && formatPence(currentRatePence),
  },
  {
    title: 'New rate',
    flex: 1.3,
    align: 'right',
    renderCell: (row) => <Text weight="medium">{formatPence(row.ratePence)}</Text>,
  },
  { title: 'Change', align: 'right', renderCell: renderChange },
];

export function RatePreviewTable({ report }: { report: RateImportReport }): ReactElement {
  const { acceptedCount, previewRows, removedCount, roundedCount } = report;

  return (
    <>
      <Notice>
        Surveys that have started keep their current rates. Saved repair lines never change.
        {removedCount > 0 &&
          ` The new set leaves out ${formatCount(removedCount, 'code')} from the active set.`}
      </Notice>
      <ReportTable
        heading={{
          title: `${formatCount(acceptedCount, 'row')} ready`,
          icon: 'check-circle',
          iconTone: 'success',
          trailing:
            roundedCount > 0 && `${formatCount(roundedCount, 'rate')} rounded to the nearest penny`,
        }}
        columns={COLUMNS}
        items={previewRows}
        getKey={(row) => row.code}
      />
    </>
  );
}
