import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { formatISO } from 'date-fns';

import { useActiveSession } from '@/hooks/useActiveSession';
import { useDependencies } from '@/hooks/useDependencies';

export type CsvExportName =
  'surveys' | 'repairs' | 'elements' | 'damp' | 'hazards' | 'properties' | 'hazard-cases';

export function useCsvExport(
  query: Record<string, unknown> | undefined,
): UseMutationResult<void, Error, CsvExportName> {
  const { client, authHeaders } = useActiveSession().connection;
  const { fileExporter } = useDependencies();

  return useMutation({
    mutationFn: (name) =>
      fileExporter.exportRemoteCsv({
        url: client.buildUrl({ axios: client.instance, url: `/exports/${name}.csv`, query }),
        headers: authHeaders,
        fileName: `gable-${name}-${formatISO(new Date(), { representation: 'date' })}.csv`,
      }),
  });
}
