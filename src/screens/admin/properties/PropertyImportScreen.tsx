import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AdminPage } from '@/components/layout/AdminPage';
import type { AdminStackParams } from '@/screens/routes';

import { ChooseFileView } from '../imports/ChooseFileView';
import { useImportFile } from '../imports/hooks/useImportFile';
import { PROPERTY_FORMAT } from '../imports/importFormat';
import { PropertyImportPreview } from './components/PropertyImportPreview';

export function PropertyImportScreen({
  navigation,
}: NativeStackScreenProps<AdminStackParams, 'PropertyImport'>): ReactElement {
  const { file, fileKey, pickFile, clearFile } = useImportFile();

  function openProperties(): void {
    navigation.popTo('PropertyList');
  }

  if (file) {
    return (
      <PropertyImportPreview
        key={fileKey}
        file={file}
        onPickFile={pickFile}
        onDiscard={clearFile}
        onOpenProperties={openProperties}
      />
    );
  }
  return (
    <AdminPage
      title="Import properties"
      subtitle="Add or update homes from your stock list"
      backLink={{ label: 'Back to Properties', onPress: openProperties }}
    >
      <ChooseFileView format={PROPERTY_FORMAT} onPickFile={pickFile} />
    </AdminPage>
  );
}
