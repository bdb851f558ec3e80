import { type ReactElement, useState } from 'react';

import type { PropertySelectionFilter } from '@/api';
import { FilterChip } from '@/components/forms/FilterChip';
import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { FilterBar } from '@/components/table/FilterBar';
import type { ListControls } from '@/components/table/useListParams';
import { Button } from '@/components/ui/Button';
import { joinDetails } from '@/domain/formatting';
import { formatGrade, getElementLabel, PROPERTY_TYPE_LABELS } from '@/domain/labels';
import { useReferenceData } from '@/hooks/useReferenceData';

import { CONDITION_FLAGS, PropertyFilterDialog, NO_ELEMENT_FILTER } from './PropertyFilterDialog';

export function PropertyFilterBar({
  list,
}: {
  list: ListControls<PropertySelectionFilter>;
}): ReactElement {
  const { filters, setFilters } = list;
  const { element, grade, renewalYear } = filters;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const referenceData = useReferenceData().data;
  const elementChipLabel = joinDetails(
    element && (referenceData ? getElementLabel(referenceData, element) : 'Element'),
    grade ? formatGrade(grade) : null,
    renewalYear ? `Renewal due in ${renewalYear}` : null,
  );

  return (
    <FilterBar searchLabel="Search by address, postcode or reference" search={list.search}>
      <FilterSelect
        label="Type"
        anyLabel="Any type"
        options={buildOptions(PROPERTY_TYPE_LABELS)}
        value={filters.propertyType}
        onChange={(propertyType) => setFilters({ propertyType })}
      />
      <FilterSelect
        label="Current or deleted"
        anyLabel="Current"
        options={[{ value: 'true', label: 'Deleted' }]}
        value={filters.deleted ? 'true' : null}
        onChange={(deleted) => setFilters({ deleted })}
      />
      <Button
        label="More filters"
        icon="filter-variant"
        variant="outlined"
        onPress={() => setIsDialogOpen(true)}
      />
      {elementChipLabel !== '' && (
        <FilterChip label={elementChipLabel} onRemove={() => setFilters(NO_ELEMENT_FILTER)} />
      )}
      {CONDITION_FLAGS.filter(({ name }) => filters[name]).map(({ name, label }) => (
        <FilterChip key={name} label={label} onRemove={() => setFilters({ [name]: null })} />
      ))}
      {isDialogOpen && <PropertyFilterDialog list={list} onClose={() => setIsDialogOpen(false)} />}
    </FilterBar>
  );
}
