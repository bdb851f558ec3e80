import type { ReactElement } from 'react';

import type { PropertyImportReport, PropertyPreviewRow, PropertyPreviewValues } from '@/api';
import type { Column } from '@/components/table/columns';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/formatting';
import { PROPERTY_TYPE_LABELS } from '@/domain/labels';
import { formatPropertyCount } from '@/screens/admin/countText';
import { ReportTable } from '@/screens/admin/imports/components/ReportTable';

import { PROPERTY_FIELD_COLUMNS } from './propertyColumns';

const VALUE_FORMATTERS: Record<string, (values: PropertyPreviewValues) => string> = {
  Address: (values) => values.address,
  Postcode: (values) => values.postcode,
  Type: (values) => PROPERTY_TYPE_LABELS[values.propertyType],
  Built: (values) => String(values.buildYear ?? ''),
  Bedrooms: (values) => String(values.bedrooms ?? ''),
  'Access notes': (values) => values.accessNotes,
};

function renderChanges(row: PropertyPreviewRow): ReactElement {
  const changes = Object.entries(VALUE_FORMATTERS)
    .map(([label, formatValue]) => ({
      label,
      currentText: formatValue(row.currentValues ?? row),
      newText: formatValue(row),
    }))
    .filter(({ currentText, newText }) => currentText !== newText);

  return (
    <Stack gap="xs">
      {changes.map(({ label, currentText, newText }) => (
        <Text key={label} tone="neutral">
          {`${label}: ${currentText || 'blank'} → `}
          <Text weight="medium">{newText}</Text>
        </Text>
      ))}
    </Stack>
  );
}

const UPDATE_COLUMNS: Column<PropertyPreviewRow>[] = [
  { title: 'Reference', renderCell: (row) => row.reference },
  { title: 'Address', flex: 2, isPrimary: true, renderCell: (row) => row.currentValues?.address },
  { title: 'Changes', flex: 3, renderCell: renderChanges },
];

export function PropertyPreviewTables({ report }: { report: PropertyImportReport }): ReactElement {
  const { acceptedCount, createdCount, updatedCount, previewRows } = report;
  const unchangedCount = acceptedCount - createdCount - updatedCount;

  return (
    <>
      {unchangedCount > 0 && (
        <Notice>{`${formatCount(unchangedCount, 'property is', 'properties are')} already up to date.`}</Notice>
      )}
      <ReportTable
        heading={{
          title: `${formatPropertyCount(updatedCount)} will be updated`,
          icon: 'pencil-circle',
        }}
        columns={UPDATE_COLUMNS}
        items={previewRows.filter((row) => row.action === 'update')}
        getKey={(row) => row.reference}
      />
      <ReportTable
        heading={{
          title: `${formatPropertyCount(createdCount)} will be added`,
          icon: 'check-circle',
          iconTone: 'success',
        }}
        columns={PROPERTY_FIELD_COLUMNS}
        items={previewRows.filter((row) => row.action === 'create')}
        getKey={(row) => row.reference}
      />
    </>
  );
}
