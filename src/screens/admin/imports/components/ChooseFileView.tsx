import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyView } from '@/components/ui/StateViews';
import { formatCsv } from '@/domain/importFiles';

import { DownloadCsvButton } from './DownloadCsvButton';
import { MAX_FILE_MEGABYTES } from '../hooks/useImportFile';
import type { ImportFormat } from '../importFormat';

interface ChooseFileViewProps {
  format: ImportFormat;
  onPickFile: () => void;
}

export function ChooseFileView({ format, onPickFile }: ChooseFileViewProps): ReactElement {
  return (
    <>
      <Card>
        <EmptyView
          icon="file-table-outline"
          title="Choose a CSV or Excel file"
          message={`Up to ${MAX_FILE_MEGABYTES} MB. You will see a preview before anything changes.`}
          action={{ label: 'Choose file', icon: 'upload', onPress: onPickFile }}
        />
      </Card>
      <Card
        isFlush
        title="Columns"
        trailing={
          <DownloadCsvButton
            label="Download template"
            fileName={`${format.fileNamePrefix}-template.csv`}
            buildText={() => formatCsv([format.fields.map((field) => field.label)])}
          />
        }
      >
        {format.fields.map((field) => (
          <ListRow
            key={field.name}
            title={field.label}
            subtitle={field.description}
            trailing={
              field.isRequired ? (
                <Badge label="Required" tone="primary" />
              ) : (
                <Badge label="Optional" />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
