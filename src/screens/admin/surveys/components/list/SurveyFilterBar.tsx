import { type ReactElement, useState } from 'react';

import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { FilterBar } from '@/components/table/FilterBar';
import type { ListControls } from '@/components/table/useListParams';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { MoreFiltersDialog } from './MoreFiltersDialog';
import { StatusFilter } from './StatusFilter';
import { SurveyFilterChips } from './SurveyFilterChips';
import type { FilterProps } from './surveyFilters';
import { useSurveyors } from '../../hooks/useSurveyors';

export function SurveyFilterBar({
  search,
  filters,
  onChange,
}: FilterProps & Pick<ListControls<object>, 'search'>): ReactElement {
  const { data: surveyors = [] } = useSurveyors();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { isPhone, isWide } = useBreakpoints();
  // On a tablet, only an icon fits on the row of the other filters.
  const MoreButton = isPhone || isWide ? Button : IconButton;

  return (
    <>
      <FilterBar searchLabel="Address, postcode or reference" search={search}>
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
        <MoreButton
          label="More filters"
          icon="filter-variant"
          variant="outlined"
          onPress={() => setIsDialogOpen(true)}
        />
      </FilterBar>
      <SurveyFilterChips filters={filters} onChange={onChange} />
      {isDialogOpen && (
        <MoreFiltersDialog
          filters={filters}
          onChange={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
