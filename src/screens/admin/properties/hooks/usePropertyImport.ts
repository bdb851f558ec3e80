import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { importProperties, type PropertyImportReport } from '@/api';
import type { PickedFile } from '@/core/device/sharedAdapters';
import { useApiClient } from '@/hooks/useActiveSession';
import {
  IMPORT_TIMEOUT_MS,
  type ImportPreview,
  useImportPreview,
} from '@/screens/admin/imports/hooks/useImportPreview';

interface PropertyImport {
  preview: ImportPreview<PropertyImportReport>;
  submission: UseMutationResult<PropertyImportReport, Error, void>;
}

export function usePropertyImport(file: PickedFile, updateExisting: boolean): PropertyImport {
  const client = useApiClient();
  const requestOptions = { client, timeout: IMPORT_TIMEOUT_MS };

  const preview = useImportPreview({
    file,
    optionsKey: updateExisting,
    requestPreview: (source, signal) =>
      importProperties({
        ...requestOptions,
        signal,
        body: { ...source, updateExisting, dryRun: true },
      }),
  });
  const submission = useMutation({
    mutationFn: async () => {
      const body = { ...preview.source, updateExisting };
      return (await importProperties({ ...requestOptions, body })).data;
    },
  });

  return { preview, submission };
}
