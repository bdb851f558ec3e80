import type { ReactElement } from 'react';

import type { RowMessage } from '@/api';
import type { Column } from '@/components/table/columns';
import { formatCount, formatInteger } from '@/domain/formatting';
import { formatErrorReport } from '@/domain/importFiles';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { DownloadCsvButton } from './DownloadCsvButton';
import type { ImportFormat, ImportReport } from '../importFormat';
import { ReportTable } from './ReportTable';

const PAGE_SIZE = 10;

interface RowMessageTablesProps {
  format: ImportFormat;
  report: ImportReport;
  isImported?: boolean;
}

export function RowMessageTables({
  format,
  report,
  isImported = false,
}: RowMessageTablesProps): ReactElement {
  const { rejectedRows, warnings } = report;
  const { isPhone } = useBreakpoints();
  const identifierLabel = format.fields[0].label;
  const columns: Column<RowMessage>[] = [
    { title: 'Line', width: 80, renderCell: (row) => formatInteger(row.lineNumber) },
    { title: identifierLabel, renderCell: (row) => row.identifier },
    { title: 'Problem', flex: 4, isPrimary: isPhone, renderCell: (row) => row.message },
  ];
  const tableProps = {
    columns,
    pageSize: PAGE_SIZE,
    getKey: (row: RowMessage) => `${row.lineNumber} ${row.message}`,
  };
  const downloadButton = (
    <DownloadCsvButton
      label="Download error report"
      fileName={`${format.fileNamePrefix}-errors.csv`}
      buildText={() => formatErrorReport(report, identifierLabel)}
    />
  );

  return (
    <>
      <ReportTable
        {...tableProps}
        items={rejectedRows}
        heading={{
          title: `${formatCount(rejectedRows.length, 'row')} ${isImported ? 'not' : 'will not be'} imported`,
          icon: 'alert-circle',
          iconTone: 'error',
          trailing: downloadButton,
        }}
      />
      <ReportTable
        {...tableProps}
        items={warnings}
        heading={{
          title: formatCount(warnings.length, 'warning'),
          icon: 'alert',
          iconTone: 'warning',
          trailing: rejectedRows.length === 0 && downloadButton,
        }}
      />
    </>
  );
}
