import type { ReactElement } from 'react';

import { AdminPage } from '@/components/layout/AdminPage';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import { useBackLink } from '@/screens/admin/hooks/useBackLink';
import { ChooseFileView } from '@/screens/admin/imports/components/ChooseFileView';
import { useImportFile } from '@/screens/admin/imports/hooks/useImportFile';
import { PROPERTY_FORMAT } from '@/screens/admin/imports/importFormat';

import { PropertyImportPreview } from './components/PropertyImportPreview';

export function PropertyImportScreen(): ReactElement {
  const navigation = useAdminNavigation();
  const { file, fileKey, pickFile, clearFile } = useImportFile();
  const backLink = useBackLink('PropertyList');

  if (file) {
    return (
      <PropertyImportPreview
        key={fileKey}
        file={file}
        onPickFile={pickFile}
        onDiscard={clearFile}
        onOpenProperties={() => navigation.popTo('PropertyList')}
      />
    );
  }
  return (
    <AdminPage
      title="Import properties"
      subtitle="Add or update properties from your stock list"
      backLink={backLink}
    >
      <ChooseFileView format={PROPERTY_FORMAT} onPickFile={pickFile} />
    </AdminPage>
  );
}
