import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { palette, radii, space } from '@/theme/tokens';

import { type Column, getCellStyle, type Sorting } from './columns';
import { rowStyles } from './TableRow';

const HEADER_HEIGHT = 40;
const ARIA_SORT_VALUES = { asc: 'ascending', desc: 'descending' };

interface HeaderCellProps<Item> {
  column: Column<Item>;
  sorting?: Sorting;
}

function HeaderCell<Item>({ column, sorting }: HeaderCellProps<Item>): ReactElement {
  const { sortKey, align } = column;
  const direction = sortKey && sorting?.sortKey === sortKey ? sorting.direction : undefined;
  const title = (
    <Text
      variant="overline"
      align={align}
      numberOfLines={column.isActions ? 1 : undefined}
      style={[styles.title, column.isActions && styles.invisible]}
    >
      {column.title}
    </Text>
  );

  return (
    <View
      role="columnheader"
      aria-sort={direction && ARIA_SORT_VALUES[direction]}
      style={getCellStyle(column)}
    >
      {sortKey && sorting ? (
        <Pressable onPress={() => sorting.onSort(sortKey)} style={styles.sortButton}>
          {title}
          {direction && (
            <Icon
              name={direction === 'asc' ? 'arrow-up' : 'arrow-down'}
              size={14}
              color={palette.mutedText}
            />
          )}
        </Pressable>
      ) : (
        title
      )}
    </View>
  );
}

interface TableHeaderProps<Item> {
  columns: Column<Item>[];
  sorting?: Sorting;
  checkbox?: ReactNode;
}

export function TableHeader<Item>({
  columns,
  sorting,
  checkbox,
}: TableHeaderProps<Item>): ReactElement {
  return (
    <View role="row" style={[rowStyles.cells, styles.header]}>
      {checkbox && (
        <View role="columnheader" style={rowStyles.checkbox}>
          {checkbox}
        </View>
      )}
      {columns.map((column) => (
        <HeaderCell key={column.title} column={column} sorting={sorting} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, backgroundColor: palette.groupHeader },
  title: { flexShrink: 1, color: palette.mutedText },
  invisible: { maxWidth: '100%', opacity: 0 },
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: HEADER_HEIGHT,
    borderRadius: radii.badge,
  },
});
