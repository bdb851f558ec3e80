import { type ReactElement, useState } from 'react';

import type { ExportHazardCasesData, ExportPropertiesData, ExportSurveysData } from '@/api';
import { Button } from '@/components/ui/Button';
import { useSnackbar } from '@/hooks/useSnackbar';

import { SurveyExportDialog } from './SurveyExportDialog';
import { useCsvExport } from '../hooks/useCsvExport';

type ExportCsvButtonProps =
  | { list: 'surveys'; filter: ExportSurveysData['query'] }
  | { list: 'properties'; filter: ExportPropertiesData['query'] }
  | { list: 'hazard-cases'; filter: ExportHazardCasesData['query'] };

/** Exports every row of `list` that matches `filter`. The surveys list offers a choice of files. */
export function ExportCsvButton({ list, filter }: ExportCsvButtonProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const csvExport = useCsvExport(filter);
  const { showError } = useSnackbar();

  function startExport(): void {
    if (list === 'surveys') {
      setIsDialogOpen(true);
    } else {
      csvExport.mutate(list, { onError: showError });
    }
  }

  return (
    <>
      <Button
        label="Export CSV"
        icon="download"
        variant="outlined"
        isBusy={csvExport.isPending}
        onPress={startExport}
      />
      {list === 'surveys' && isDialogOpen && (
        <SurveyExportDialog filter={filter} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
