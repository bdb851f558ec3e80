import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AdminPage } from '@/components/layout/AdminPage';
import type { AdminStackParams } from '@/screens/routes';

import { ChooseFileView } from '../imports/ChooseFileView';
import { useImportFile } from '../imports/hooks/useImportFile';
import { RATE_FORMAT } from '../imports/importFormat';
import { RateImportPreview } from './components/RateImportPreview';

export function RateImportScreen({
  navigation,
}: NativeStackScreenProps<AdminStackParams, 'RateImport'>): ReactElement {
  const { file, fileKey, pickFile, clearFile } = useImportFile();

  function openRateSets(): void {
    navigation.popTo('RateSetList');
  }

  if (file) {
    return (
      <RateImportPreview
        key={fileKey}
        file={file}
        onPickFile={pickFile}
        onDiscard={clearFile}
        onImported={openRateSets}
      />
    );
  }
  return (
    <AdminPage
      title="Import rates"
      subtitle="Your licensed schedule of rates"
      backLink={{ label: 'Back to Schedule of rates', onPress: openRateSets }}
    >
      <ChooseFileView format={RATE_FORMAT} onPickFile={pickFile} />
    </AdminPage>
  );
}
