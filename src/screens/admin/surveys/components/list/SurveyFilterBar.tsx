import { type ReactElement, useState } from 'react';

import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { FilterBar } from '@/components/table/FilterBar';
import type { ListControls } from '@/components/table/useListParams';
import { Button } from '@/components/ui/Button';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';

import { StatusFilter } from './StatusFilter';
import { SurveyFilterChips } from './SurveyFilterChips';
import { SurveyFilterDialog } from './SurveyFilterDialog';
import type { FilterProps } from './surveyFilters';
import { useSurveyors } from '../../hooks/useSurveyors';

export function SurveyFilterBar({
  search,
  filters,
  onChange,
}: FilterProps & Pick<ListControls<object>, 'search'>): ReactElement {
  const { data: surveyors = [] } = useSurveyors();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <FilterBar searchLabel="Search by address, postcode or reference" search={search}>
      <FilterSelect
        label="Type"
        anyLabel="Any type"
        options={buildOptions(SURVEY_TYPE_LABELS)}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      <StatusFilter filters={filters} onChange={onChange} />
      <FilterSelect
        label="Assigned to"
        anyLabel="Any surveyor"
        options={surveyors.map(({ id, displayName, active }) => ({
          value: id,
          label: active ? displayName : `${displayName} (deactivated)`,
        }))}
        value={filters.surveyorId}
        onChange={(surveyorId) => onChange({ surveyorId })}
      />
      <Button
        label="More filters"
        icon="filter-variant"
        variant="outlined"
        onPress={() => setIsDialogOpen(true)}
      />
      <SurveyFilterChips filters={filters} onChange={onChange} />
      {isDialogOpen && (
        <SurveyFilterDialog
          filters={filters}
          onChange={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </FilterBar>
  );
}
