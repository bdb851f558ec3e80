import type { PropertyImportReport, RateImportReport } from '@/api';

const REPORT_DEFAULTS = {
  sheetNames: [],
  sheetName: null,
  delimiter: ',',
  headerLineNumber: 1,
  mappingError: null,
  acceptedCount: 1,
  rejectedRows: [],
  warnings: [],
  notices: [],
  previewRows: [],
};

export function buildRateImportReport(fields: Partial<RateImportReport> = {}): RateImportReport {
  return {
    ...REPORT_DEFAULTS,
    columnNames: ['Code', 'Description', 'Unit', 'Rate', 'Next year'],
    columnMapping: { code: ['Code'], description: ['Description'], unit: ['Unit'], rate: ['Rate'] },
    roundedCount: 0,
    removedCount: 0,
    rateSet: null,
    ...fields,
  };
}

export function buildPropertyImportReport(
  fields: Partial<PropertyImportReport> = {},
): PropertyImportReport {
  return {
    ...REPORT_DEFAULTS,
    columnNames: ['UPRN', 'Address'],
    columnMapping: { reference: ['UPRN'], address: ['Address'] },
    createdCount: 1,
    updatedCount: 0,
    ...fields,
  };
}
