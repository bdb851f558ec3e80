import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { output, ZodObject } from 'zod';

import type { Paging, Sorting } from './columns';
import { parseListParams, type RouteParams } from './parseListParams';

const DEFAULT_PAGE_SIZE = 50;

type ParamList = Record<string, RouteParams | undefined>;

interface ViewQuery {
  page?: number;
  pageSize?: number;
  sort?: string;
  direction?: Sorting['direction'];
}

type FilterValue = string | number | boolean | string[] | null | undefined;

export interface ListControls<Query> {
  /** Pass this to the generated client. */
  query: Query;
  /** `query` without paging and sorting, for exports and "Select all". */
  filters: Omit<Query, keyof ViewQuery>;
  hasFilters: boolean;
  /** Merges `changes` and returns to page 1. An empty or default value removes its filter. */
  setFilters: (changes: Partial<Record<keyof Query, FilterValue>>) => void;
  clearFilters: () => void;
  search: { value: string; onChange: (text: string) => void };
  sorting: Sorting;
  paging: Paging;
}

/** Keeps a list's filters, sort order and page in the route, and so in the web address. */
export function useListParams<Schema extends ZodObject>(
  schema: Schema,
): ListControls<output<Schema>> {
  const navigation = useNavigation<NavigationProp<ParamList>>();
  const { params } = useRoute<RouteProp<ParamList>>();
  const query: output<Schema> & ViewQuery = useMemo(
    () => parseListParams(schema, params ?? {}),
    [schema, params],
  );
  const defaults: Record<string, unknown> = useMemo(() => schema.parse({}), [schema]);
  const { page = 1, pageSize = DEFAULT_PAGE_SIZE, sort, direction = 'asc', ...filters } = query;
  const activeFilterNames = Object.entries(filters)
    .filter(([name, value]) => String(value) !== String(defaults[name]))
    .map(([name]) => name);

  function updateParams(changes: Partial<Record<string, FilterValue>>): void {
    const entries = Object.entries(changes).map(([name, value]) => [
      name,
      value === defaults[name] ? undefined : String(value ?? '') || undefined,
    ]);
    navigation.setParams({ page: undefined, ...Object.fromEntries(entries) });
  }

  return {
    query,
    filters,
    hasFilters: activeFilterNames.length > 0,
    setFilters: updateParams,
    clearFilters: () =>
      updateParams(Object.fromEntries(activeFilterNames.map((name) => [name, null]))),
    search: { value: params?.search ?? '', onChange: (search) => updateParams({ search }) },
    sorting: {
      sortKey: sort,
      direction,
      onSort: (sortKey) =>
        updateParams({
          sort: sortKey,
          direction: sortKey === sort && direction === 'asc' ? 'desc' : 'asc',
        }),
    },
    paging: { page, pageSize, onPageChange: (pageNumber) => updateParams({ page: pageNumber }) },
  };
}
