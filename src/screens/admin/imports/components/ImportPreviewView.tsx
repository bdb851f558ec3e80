import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView } from '@/components/ui/StateViews';
import { classifyError } from '@/core/transport/requestFailure';
import { formatInteger } from '@/domain/formatting';

import { MappingCard } from './MappingCard';
import type { ImportPreview } from '../hooks/useImportPreview';
import type { ImportFormat, ImportReport } from '../importFormat';
import { RowMessageTables } from './RowMessageTables';

interface ImportPreviewViewProps<Report> {
  format: ImportFormat;
  preview: ImportPreview<Report>;
  optionFields: ReactNode;
  isImporting: boolean;
  importError: unknown;
  onPickFile: () => void;
  renderAcceptedRows: (report: Report) => ReactNode;
}

export function ImportPreviewView<Report extends ImportReport>({
  format,
  preview: { query, mapping },
  optionFields,
  isImporting,
  importError,
  onPickFile,
  renderAcceptedRows,
}: ImportPreviewViewProps<Report>): ReactElement {
  const failure = query.error && classifyError(query.error);
  if (failure?.kind === 'refused') {
    return (
      <Card>
        <EmptyView
          icon="file-alert-outline"
          tone="error"
          title="This file cannot be imported"
          message={failure.message}
          action={{ label: 'Choose another file', icon: 'upload', onPress: onPickFile }}
        />
      </Card>
    );
  }

  return (
    <QueryView query={query} skeleton={<RowsSkeleton />}>
      {(report) => (
        <>
          {Boolean(importError) && (
            <Notice tone="error">{classifyError(importError).message}</Notice>
          )}
          {report.mappingError !== null && <Notice tone="error">{report.mappingError}</Notice>}
          <MappingCard
            fields={format.fields}
            report={report}
            mapping={mapping}
            isUpdating={query.isFetching}
            disabled={isImporting}
          >
            {optionFields}
          </MappingCard>
          {report.notices.map((notice) => (
            <Notice key={notice} tone="warning">
              {notice}
            </Notice>
          ))}
          <RowMessageTables format={format} report={report} />
          {report.previewRows.length < report.acceptedCount && (
            <Notice>
              {`Every row was checked. The preview lists the first ${formatInteger(report.previewRows.length)}.`}
            </Notice>
          )}
          {report.acceptedCount > 0 && renderAcceptedRows(report)}
        </>
      )}
    </QueryView>
  );
}
