import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { activateRateSet, importRateSet, type RateImportReport } from '@/api';
import type { PickedFile } from '@/core/device/sharedAdapters';
import { classifyError } from '@/core/transport/requestFailure';
import { formatCount } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import {
  IMPORT_TIMEOUT_MS,
  type ImportPreview,
  useImportPreview,
} from '@/screens/admin/imports/hooks/useImportPreview';

interface Submission {
  name: string;
  shouldActivate: boolean;
}

interface RateImport {
  preview: ImportPreview<RateImportReport>;
  submission: UseMutationResult<string, Error, Submission>;
}

export function useRateImport(file: PickedFile, adjustmentPercent: string): RateImport {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const requestOptions = { client, timeout: IMPORT_TIMEOUT_MS };

  const preview = useImportPreview({
    file,
    optionsKey: adjustmentPercent,
    requestPreview: (source, signal) =>
      importRateSet({
        ...requestOptions,
        signal,
        body: { ...source, adjustmentPercent, name: 'Preview', dryRun: true },
      }),
  });

  /** Resolves to the message for the user. */
  async function saveRateSet({ name, shouldActivate }: Submission): Promise<string> {
    const body = { ...preview.source, adjustmentPercent, name };
    const { acceptedCount, rateSet } = (await importRateSet({ ...requestOptions, body })).data;
    const rates = formatCount(acceptedCount, 'rate');
    if (!shouldActivate || rateSet === null) {
      return `${rates} saved as a draft`;
    }
    try {
      await activateRateSet({ client, path: { id: rateSet.id } });
      return `${rates} activated`;
    } catch (error) {
      // The set exists now, so a retry from this screen would import it twice.
      return `${rates} saved as a draft, but not activated. ${classifyError(error).message}`;
    }
  }

  const submission = useMutation({
    mutationFn: saveRateSet,
    onSuccess: (message) => showMessage(message),
  });

  return { preview, submission };
}
