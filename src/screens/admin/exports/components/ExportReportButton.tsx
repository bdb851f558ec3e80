import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useActiveSession } from '@/hooks/useActiveSession';
import { useDependencies } from '@/hooks/useDependencies';
import { useSnackbar } from '@/hooks/useSnackbar';

interface ExportReportButtonProps {
  surveyId: string;
  propertyReference: string;
}

export function ExportReportButton({
  surveyId,
  propertyReference,
}: ExportReportButtonProps): ReactElement {
  const { client, authHeaders } = useActiveSession().connection;
  const { fileExporter } = useDependencies();
  const { showError } = useSnackbar();
  const reportUrl = client.buildUrl({ axios: client.instance, url: `/surveys/${surveyId}/report` });

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      fileExporter.exportReport({
        pdfUrl: `${reportUrl}.pdf`,
        htmlUrl: `${reportUrl}.html`,
        headers: authHeaders,
        fileName: `survey-report-${propertyReference.replace(/[^a-z0-9]+/gi, '-')}.pdf`,
      }),
    onError: showError,
  });

  return (
    <Button
      label="Export PDF"
      icon="file-pdf-box"
      variant="outlined"
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
