import type { ReactElement } from 'react';

import { AdminPage } from '@/components/layout/AdminPage';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import { useBackLink } from '@/screens/admin/hooks/useBackLink';
import { ChooseFileView } from '@/screens/admin/imports/components/ChooseFileView';
import { useImportFile } from '@/screens/admin/imports/hooks/useImportFile';
import { RATE_FORMAT } from '@/screens/admin/imports/importFormat';

import { RateImportPreview } from './components/RateImportPreview';

export function RateImportScreen(): ReactElement {
  const navigation = useAdminNavigation();
  const { file, fileKey, pickFile, clearFile } = useImportFile();
  const backLink = useBackLink('RateSetList');

  if (file) {
    return (
      <RateImportPreview
        key={fileKey}
        file={file}
        onPickFile={pickFile}
        onDiscard={clearFile}
        onImported={() => navigation.popTo('RateSetList')}
      />
    );
  }
  return (
    <AdminPage title="Import rates" subtitle="Your licensed schedule of rates" backLink={backLink}>
      <ChooseFileView format={RATE_FORMAT} onPickFile={pickFile} />
    </AdminPage>
  );
}
