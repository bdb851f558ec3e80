import type { ReactElement } from 'react';

import { FilterChip } from '@/components/forms/FilterChip';
import { buildOptions, type Option } from '@/components/forms/options';
import { formatDate } from '@/domain/formatting';
import { REPAIR_PRIORITY_LABELS } from '@/domain/labels';

import { DATE_FILTER_LABELS, type FilterProps, FLAG_FILTER_LABELS } from './surveyFilters';

/** The active filters that have no control of their own in the filter bar. */
export function SurveyFilterChips({ filters, onChange }: FilterProps): ReactElement {
  const chips: Option<keyof typeof filters>[] = buildOptions(FLAG_FILTER_LABELS).filter(
    ({ value }) => filters[value],
  );
  for (const { value, label } of buildOptions(DATE_FILTER_LABELS)) {
    const date = filters[value];
    if (date) {
      chips.push({ value, label: `${label} ${formatDate(date)}` });
    }
  }
  if (filters.repairPriority) {
    const label = `${REPAIR_PRIORITY_LABELS[filters.repairPriority]} repairs`;
    chips.push({ value: 'repairPriority', label });
  }
  if (filters.propertyId) {
    chips.push({ value: 'propertyId', label: 'One property' });
  }

  return (
    <>
      {chips.map(({ value, label }) => (
        <FilterChip key={value} label={label} onRemove={() => onChange({ [value]: undefined })} />
      ))}
    </>
  );
}
