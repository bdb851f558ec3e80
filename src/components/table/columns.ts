import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface Column<Item> {
  title: string;
  /** A string or number is styled as cell text. */
  renderCell: (item: Item) => ReactNode;
  /** The share of the free width. The default is 1. */
  flex?: number;
  /** The width of the longest word, which would otherwise break in a narrow table. */
  minWidth?: number;
  /** A fixed width, in place of `flex`. */
  width?: number;
  align?: 'left' | 'right';
  /** The server's `sort` value. Makes the header a button. */
  sortKey?: string;
  /** The bold cell that holds the row's link and titles its card. The default is the first. */
  isPrimary?: boolean;
  /** Omitted from the table below the wide breakpoint. */
  isWideOnly?: boolean;
  /** Omitted from the phone's cards. */
  isTableOnly?: boolean;
  /** Holds the row's controls: the header text is hidden, and a card shows it beside the title. */
  isActions?: boolean;
}

export interface Sorting {
  sortKey: string | undefined;
  direction: 'asc' | 'desc';
  onSort: (sortKey: string) => void;
}

export interface Paging {
  page: number;
  pageSize: number;
  onPageChange: (page: number) => void;
}

export function findPrimaryColumn<Item>(columns: Column<Item>[]): Column<Item> | undefined {
  return columns.find((column) => column.isPrimary) ?? columns[0];
}

export function getCellStyle<Item>({ flex = 1, minWidth, width, align }: Column<Item>): ViewStyle {
  return {
    ...(width === undefined ? { flex, minWidth } : { width }),
    alignItems: align === 'right' ? 'flex-end' : 'stretch',
  };
}
