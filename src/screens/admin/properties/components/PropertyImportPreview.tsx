import { type ReactElement, useState } from 'react';

import { Checkbox } from '@/components/forms/Checkbox';
import { AdminPage } from '@/components/layout/AdminPage';
import { Button } from '@/components/ui/Button';
import type { PickedFile } from '@/core/device/sharedAdapters';
import { describeImportFile } from '@/domain/importFiles';
import { formatPropertyCount } from '@/screens/admin/countText';
import { ImportPreviewView } from '@/screens/admin/imports/components/ImportPreviewView';
import { PROPERTY_FORMAT } from '@/screens/admin/imports/importFormat';

import { PropertyImportResult } from './PropertyImportResult';
import { PropertyPreviewTables } from './PropertyPreviewTables';
import { usePropertyImport } from '../hooks/usePropertyImport';

interface PropertyImportPreviewProps {
  file: PickedFile;
  onPickFile: () => void;
  onDiscard: () => void;
  onOpenProperties: () => void;
}

export function PropertyImportPreview({
  file,
  onPickFile,
  onDiscard,
  onOpenProperties,
}: PropertyImportPreviewProps): ReactElement {
  const [updateExisting, setUpdateExisting] = useState(false);
  const { preview, submission } = usePropertyImport(file, updateExisting);
  const report = preview.query.data;
  const changedCount = report ? report.createdCount + report.updatedCount : 0;

  if (submission.isSuccess) {
    return (
      <AdminPage
        key="result"
        title="Import finished"
        subtitle={file.name}
        actions={<Button label="Import another file" variant="outlined" onPress={onPickFile} />}
      >
        <PropertyImportResult report={submission.data} onOpenProperties={onOpenProperties} />
      </AdminPage>
    );
  }

  return (
    <AdminPage
      title="Preview properties"
      subtitle={describeImportFile(file.name, report?.rejectedRows)}
      actions={
        <>
          <Button
            label="Discard"
            variant="outlined"
            disabled={submission.isPending}
            onPress={onDiscard}
          />
          <Button
            label={changedCount > 0 ? `Import ${formatPropertyCount(changedCount)}` : 'Import'}
            icon="check"
            tone="success"
            disabled={changedCount === 0 || preview.query.isFetching}
            isBusy={submission.isPending}
            onPress={() => submission.mutate()}
          />
        </>
      }
    >
      <ImportPreviewView
        format={PROPERTY_FORMAT}
        preview={preview}
        isImporting={submission.isPending}
        importError={submission.error}
        onPickFile={onPickFile}
        optionFields={
          <Checkbox
            label="Update existing properties"
            hint="Matches them by reference. Blank cells change nothing."
            value={updateExisting}
            disabled={submission.isPending}
            onChange={setUpdateExisting}
          />
        }
        renderAcceptedRows={(data) => <PropertyPreviewTables report={data} />}
      />
    </AdminPage>
  );
}
