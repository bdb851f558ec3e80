import type { ReactElement } from 'react';
import type { output } from 'zod';

import type { zListUsersQuery } from '@/api/zod.gen';
import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { FilterBar } from '@/components/table/FilterBar';
import type { ListControls } from '@/components/table/useListParams';
import { ROLE_LABELS } from '@/domain/labels';

const STATUS_OPTIONS = [
  { value: 'true', label: 'Active or invited' },
  { value: 'false', label: 'Deactivated' },
];

interface UserFilterBarProps {
  list: ListControls<output<typeof zListUsersQuery>>;
}

export function UserFilterBar({ list }: UserFilterBarProps): ReactElement {
  return (
    <FilterBar searchLabel="Search by name or email" search={list.search}>
      <FilterSelect
        label="Filter by role"
        anyLabel="Any role"
        options={buildOptions(ROLE_LABELS)}
        value={list.filters.role}
        onChange={(role) => list.setFilters({ role })}
      />
      <FilterSelect
        label="Filter by status"
        anyLabel="Any status"
        options={STATUS_OPTIONS}
        value={list.filters.active?.toString()}
        onChange={(active) => list.setFilters({ active })}
      />
    </FilterBar>
  );
}
