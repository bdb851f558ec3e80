import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { PickedFile } from '@/core/device/sharedAdapters';
import { useDependencies } from '@/hooks/useDependencies';
import { useSnackbar } from '@/hooks/useSnackbar';

export const MAX_FILE_MEGABYTES = 50;

interface ImportFile {
  file: PickedFile | null;
  /** Changes with each pick, because a corrected file keeps its name. */
  fileKey: number;
  pickFile: () => void;
  clearFile: () => void;
}

export function useImportFile(): ImportFile {
  const { documentPicker } = useDependencies();
  const { showError, showMessage } = useSnackbar();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [fileKey, setFileKey] = useState(0);

  const fileSelection = useMutation({
    mutationFn: () => documentPicker.pickSpreadsheet(),
    onError: showError,
    onSuccess: (pickedFile) => {
      // The server closes the connection on an oversized upload, which looks like a network error.
      if (pickedFile && pickedFile.byteCount > MAX_FILE_MEGABYTES * 1_000_000) {
        showMessage(`This file is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
      } else if (pickedFile) {
        setFile(pickedFile);
        setFileKey((key) => key + 1);
      }
    },
  });

  return { file, fileKey, pickFile: () => fileSelection.mutate(), clearFile: () => setFile(null) };
}
