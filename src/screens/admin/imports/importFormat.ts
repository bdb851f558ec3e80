import type { PropertyImportReport, RateImportReport } from '@/api';

export type ImportReport = PropertyImportReport | RateImportReport;

export interface ImportField {
  /** A key of the report's `columnMapping`. */
  name: string;
  /** Also the column's name in the template. */
  label: string;
  description: string;
  isRequired?: boolean;
  isMultiColumn?: boolean;
}

export interface ImportFormat {
  /** Starts the file names of the template and the error report. */
  fileNamePrefix: string;
  /** The first field identifies a row. */
  fields: [ImportField, ...ImportField[]];
}

export const RATE_FORMAT: ImportFormat = {
  fileNamePrefix: 'rates',
  fields: [
    { name: 'code', label: 'Code', description: 'Different on every row', isRequired: true },
    {
      name: 'description',
      label: 'Description',
      description: 'What surveyors search for',
      isRequired: true,
    },
    { name: 'unit', label: 'Unit', description: 'Such as SM, LM, NO or m²', isRequired: true },
    { name: 'rate', label: 'Rate', description: 'In pounds, excluding VAT', isRequired: true },
  ],
};

export const PROPERTY_FORMAT: ImportFormat = {
  fileNamePrefix: 'properties',
  fields: [
    {
      name: 'reference',
      label: 'Reference',
      description: 'Your own reference or the UPRN, different on every row',
      isRequired: true,
    },
    {
      name: 'address',
      label: 'Address',
      description: 'One column, or several that are joined',
      isRequired: true,
      isMultiColumn: true,
    },
    { name: 'town', label: 'Town', description: 'Added to the address', isMultiColumn: true },
    { name: 'postcode', label: 'Postcode', description: 'Such as LS7 3PD' },
    {
      name: 'propertyType',
      label: 'Property type',
      description: 'House, flat, bungalow, maisonette or other',
    },
    { name: 'buildYear', label: 'Build year', description: 'Such as 1964' },
    { name: 'bedrooms', label: 'Bedrooms', description: '0 for a bedsit' },
    { name: 'accessNotes', label: 'Access notes', description: 'Shown to the surveyor on site' },
  ],
};
