import { type ReactElement, useState } from 'react';

import { ScrollToTopContext } from '@/components/layout/AdminPage';
import type { Column } from '@/components/table/columns';
import { DataTable } from '@/components/table/DataTable';
import type { SectionHeadingProps } from '@/components/ui/SectionHeading';

interface ReportTableProps<Item> {
  heading: SectionHeadingProps;
  columns: Column<Item>[];
  items: Item[];
  getKey: (item: Item) => string;
  pageSize?: number;
}

/** Pages through rows of an import report, which arrives whole. */
export function ReportTable<Item>({
  items,
  pageSize = 50,
  ...tableProps
}: ReportTableProps<Item>): ReactElement | null {
  const [page, setPage] = useState(1);
  if (items.length === 0) {
    return null;
  }

  return (
    // The table is not at the top of the page, so paging must not scroll there.
    <ScrollToTopContext value={null}>
      <DataTable
        {...tableProps}
        label={tableProps.heading.title}
        items={items.slice((page - 1) * pageSize, page * pageSize)}
        totalCount={items.length}
        paging={{ page, pageSize, onPageChange: setPage }}
      />
    </ScrollToTopContext>
  );
}
