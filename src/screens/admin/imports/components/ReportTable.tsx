import { type ReactElement, useState } from 'react';

import { ScrollToTopContext } from '@/components/layout/AdminPage';
import type { Column } from '@/components/table/columns';
import { Pagination } from '@/components/table/Pagination';
import { Table } from '@/components/table/Table';
import { Card } from '@/components/ui/Card';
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
  heading,
  items,
  pageSize = 50,
  ...tableProps
}: ReportTableProps<Item>): ReactElement | null {
  const [page, setPage] = useState(1);
  if (items.length === 0) {
    return null;
  }

  return (
    <Card isFlush {...heading}>
      <Table
        {...tableProps}
        label={heading.title}
        items={items.slice((page - 1) * pageSize, page * pageSize)}
      />
      {(items.length > pageSize || page > 1) && (
        // The table is not at the top of the page, so paging must not scroll there.
        <ScrollToTopContext value={null}>
          <Pagination
            page={page}
            pageSize={pageSize}
            totalCount={items.length}
            onPageChange={setPage}
          />
        </ScrollToTopContext>
      )}
    </Card>
  );
}
