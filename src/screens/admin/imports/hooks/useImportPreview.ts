import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import type { PickedFile } from '@/core/device/sharedAdapters';

import type { ImportReport } from '../importFormat';

/** Allows for uploading and importing the largest file. */
export const IMPORT_TIMEOUT_MS = 300_000;

type ColumnMapping = ImportReport['columnMapping'];

interface ImportSource {
  file: Blob;
  sheetName: string | undefined;
  columnMapping: string;
}

export interface MappingControls {
  sheetName: string | undefined;
  /** Holds only the fields that the user has changed. */
  columnMapping: ColumnMapping;
  selectSheet: (sheetName: string) => void;
  selectColumns: (fieldName: string, columnNames: string[]) => void;
}

export interface ImportPreview<Report> {
  query: UseQueryResult<Report>;
  /** The form fields that produced the preview, for the import itself. */
  source: ImportSource;
  mapping: MappingControls;
}

interface ImportPreviewOptions<Report> {
  file: PickedFile;
  /** The options that `requestPreview` adds to the form. A change repeats the preview. */
  optionsKey: unknown;
  requestPreview: (source: ImportSource, signal: AbortSignal) => Promise<{ data: Report }>;
}

export function useImportPreview<Report extends ImportReport>({
  file,
  optionsKey,
  requestPreview,
}: ImportPreviewOptions<Report>): ImportPreview<Report> {
  const previewId = useId();
  const [sheetName, setSheetName] = useState<string>();
  const [columnMapping, setColumnMapping] = useState<ColumnMapping>({});
  const source = { file: file.formPart, sheetName, columnMapping: JSON.stringify(columnMapping) };

  const query = useQuery({
    queryKey: ['importPreview', previewId, sheetName, columnMapping, optionsKey],
    queryFn: async ({ signal }) => (await requestPreview(source, signal)).data,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });

  function selectSheet(name: string): void {
    setSheetName(name);
    setColumnMapping({});
  }

  function selectColumns(fieldName: string, columnNames: string[]): void {
    setColumnMapping((current) => ({ ...current, [fieldName]: columnNames }));
  }

  return { query, source, mapping: { sheetName, columnMapping, selectSheet, selectColumns } };
}
