import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/forms/Checkbox';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import type { Column, Sorting } from './columns';
import { TableHeader } from './TableHeader';
import { TableCard, TableRow } from './TableRow';
import type { Selection } from './useSelection';

export interface TableProps<Item> {
  /** The accessible name. */
  label: string;
  columns: Column<Item>[];
  items: Item[];
  getKey: (item: Item) => string;
  onRowPress?: (item: Item) => void;
  sorting?: Sorting;
  selection?: Selection;
  /** Names a row's checkbox: "Select <name>". */
  getRowName?: (item: Item) => string;
}

/** Rows for a flush Card. They become cards on a phone. */
export function Table<Item>({
  label,
  columns,
  items,
  getKey,
  onRowPress,
  sorting,
  selection,
  getRowName,
}: TableProps<Item>): ReactElement {
  const { isPhone, isWide } = useBreakpoints();
  const visibleColumns = columns.filter((column) =>
    isPhone ? !column.isTableOnly : isWide || !column.isWideOnly,
  );
  const pageKeys = items.map(getKey);
  const RowComponent = isPhone ? TableCard : TableRow;

  function renderCheckbox(name: string, keys: string[]): ReactElement | undefined {
    return (
      selection && (
        <Checkbox
          isLabelHidden
          label={`Select ${name}`}
          value={keys.every(selection.isSelected) || (keys.some(selection.isSelected) && 'mixed')}
          onChange={(isSelected) =>
            selection.setSelected({ ids: keys, isSelected, pageIds: pageKeys })
          }
        />
      )
    );
  }

  return (
    <View role={isPhone ? 'list' : 'table'} aria-label={label}>
      {!isPhone && (
        <TableHeader
          columns={visibleColumns}
          sorting={sorting}
          checkbox={renderCheckbox('this page', pageKeys)}
        />
      )}
      {items.map((item) => (
        <RowComponent
          key={getKey(item)}
          item={item}
          columns={visibleColumns}
          checkbox={renderCheckbox(getRowName?.(item) ?? 'row', [getKey(item)])}
          onPress={onRowPress && (() => onRowPress(item))}
        />
      ))}
    </View>
  );
}
