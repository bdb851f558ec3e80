import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import type { SectionHeadingProps } from '@/components/ui/SectionHeading';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import type { Paging } from './columns';
import { Pagination } from './Pagination';
import { SelectionBar } from './SelectionBar';
import { SortBar } from './SortBar';
import { Table, type TableProps } from './Table';

interface DataTableProps<Item> extends TableProps<Item> {
  totalCount: number;
  paging: Paging;
  heading?: SectionHeadingProps;
  /** Shown while `selection` holds a row. */
  bulkActions?: ReactNode;
  /** Replaces the rows when `totalCount` is 0. */
  emptyView?: ReactNode;
}

/** One page of a server list, in a card. */
export function DataTable<Item>({
  totalCount,
  paging,
  heading,
  bulkActions,
  emptyView,
  ...tableProps
}: DataTableProps<Item>): ReactElement {
  const { isPhone } = useBreakpoints();
  const { columns, selection, sorting } = tableProps;
  if (totalCount === 0) {
    return <Card {...heading}>{emptyView}</Card>;
  }
  return (
    <Card isFlush {...heading}>
      {selection && (
        <SelectionBar selection={selection} totalCount={totalCount} actions={bulkActions} />
      )}
      {isPhone && sorting && <SortBar columns={columns} sorting={sorting} />}
      <Table {...tableProps} />
      <Pagination {...paging} totalCount={totalCount} />
    </Card>
  );
}
