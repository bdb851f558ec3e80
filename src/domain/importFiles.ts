import type { RowMessage } from '@/api';

import { formatCount, joinDetails } from './formatting';

// Excel reads a CSV file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;

function formatCsvCell(text: string): string {
  const inertText = FORMULA_PREFIX_PATTERN.test(text) ? `'${text}` : text;
  return `"${inertText.replaceAll('"', '""')}"`;
}

export function formatCsv(rows: string[][]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCsvCell).join(',')}\r\n`).join('');
}

export function describeImportFile(fileName: string, rejectedRows: RowMessage[] = []): string {
  const rowCount = rejectedRows.length;
  return joinDetails(fileName, rowCount > 0 && `${formatCount(rowCount, 'row')} rejected`);
}

export function formatErrorReport(
  { rejectedRows, warnings }: { rejectedRows: RowMessage[]; warnings: RowMessage[] },
  identifierLabel: string,
): string {
  const rows = [
    ...rejectedRows.map((row) => ({ ...row, result: 'Not imported' })),
    ...warnings.map((row) => ({ ...row, result: 'Warning' })),
  ];
  return formatCsv([
    ['Line', identifierLabel, 'Result', 'Problem'],
    ...rows.map((row) => [String(row.lineNumber), row.identifier, row.result, row.message]),
  ]);
}
