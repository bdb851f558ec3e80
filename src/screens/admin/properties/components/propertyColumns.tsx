import type { ReactNode } from 'react';

import type { PropertyPreviewValues, PropertySummary } from '@/api';
import type { Column } from '@/components/table/columns';
import { Badge } from '@/components/ui/Badge';
import { formatDate } from '@/domain/formatting';
import { PROPERTY_TYPE_LABELS } from '@/domain/labels';

export const PROPERTY_FIELD_COLUMNS: Column<PropertyPreviewValues & { reference: string }>[] = [
  {
    title: 'Reference',
    sortKey: 'reference',
    flex: 1.2,
    minWidth: 92,
    renderCell: (row) => row.reference,
  },
  {
    title: 'Address',
    sortKey: 'address',
    flex: 3,
    isPrimary: true,
    renderCell: (row) => row.address,
  },
  { title: 'Postcode', sortKey: 'postcode', minWidth: 68, renderCell: (row) => row.postcode },
  {
    title: 'Type',
    sortKey: 'propertyType',
    minWidth: 76,
    renderCell: (row) => PROPERTY_TYPE_LABELS[row.propertyType],
  },
  {
    title: 'Built',
    sortKey: 'buildYear',
    width: 56,
    isWideOnly: true,
    renderCell: (row) => row.buildYear,
  },
  {
    title: 'Bedrooms',
    sortKey: 'bedrooms',
    width: 92,
    isWideOnly: true,
    renderCell: (row) => row.bedrooms,
  },
];

export function renderLastStockSurvey({ lastStockSurveyAt }: PropertySummary): ReactNode {
  return lastStockSurveyAt ? (
    formatDate(lastStockSurveyAt, 'monthYear')
  ) : (
    <Badge label="Never" tone="warning" />
  );
}

export const PROPERTY_COLUMNS: Column<PropertySummary>[] = [
  ...PROPERTY_FIELD_COLUMNS,
  {
    title: 'Last stock survey',
    sortKey: 'lastStockSurveyAt',
    flex: 1.5,
    minWidth: 76,
    renderCell: renderLastStockSurvey,
  },
];
