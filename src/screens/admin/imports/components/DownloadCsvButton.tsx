import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useDependencies } from '@/hooks/useDependencies';
import { useSnackbar } from '@/hooks/useSnackbar';

interface DownloadCsvButtonProps {
  label: string;
  fileName: string;
  buildText: () => string;
}

export function DownloadCsvButton({
  label,
  fileName,
  buildText,
}: DownloadCsvButtonProps): ReactElement {
  const { fileExporter } = useDependencies();
  const download = useMutation({
    mutationFn: () => fileExporter.exportCsvText({ text: buildText(), fileName }),
    onError: useSnackbar().showError,
  });

  return (
    <Button
      label={label}
      icon="download"
      variant="outlined"
      isBusy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
