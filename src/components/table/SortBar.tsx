import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SelectField } from '@/components/forms/SelectField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { palette, space } from '@/theme/tokens';

import type { Column, Sorting } from './columns';

interface SortBarProps<Item> {
  columns: Column<Item>[];
  sorting: Sorting;
}

/** Replaces the sortable column headers on a phone. */
export function SortBar<Item>({
  columns,
  sorting: { sortKey, direction, onSort },
}: SortBarProps<Item>): ReactElement | null {
  const options = columns.flatMap((column) =>
    column.sortKey
      ? [{ value: column.sortKey, label: `Sort by ${column.title.toLowerCase()}` }]
      : [],
  );
  if (options.length === 0) {
    return null;
  }
  return (
    <Row style={styles.bar}>
      <SelectField
        isLabelHidden
        label="Sort by"
        placeholder="Sort by…"
        options={options}
        value={sortKey}
        onChange={onSort}
        style={styles.select}
      />
      {sortKey !== undefined && (
        <IconButton
          icon={direction === 'asc' ? 'arrow-up' : 'arrow-down'}
          label="Reverse the order"
          onPress={() => onSort(sortKey)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: palette.groupHeader,
  },
  select: { flex: 1 },
});
