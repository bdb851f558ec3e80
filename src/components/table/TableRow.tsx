import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DetailRow } from '@/components/ui/DetailRow';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { TextSlot } from '@/components/ui/TextSlot';
import { palette, space } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

import { type Column, findPrimaryColumn, getCellStyle } from './columns';

interface RowProps<Item> {
  item: Item;
  columns: Column<Item>[];
  checkbox?: ReactNode;
  onPress?: () => void;
}

type RowSurfaceProps = Pick<ViewProps, 'role' | 'style' | 'children'> & { onPress?: () => void };

// The keyboard and screen readers use the primary cell's link, so nested controls stay reachable.
function RowSurface({ onPress, ...viewProps }: RowSurfaceProps): ReactElement {
  return onPress ? (
    <Pressable {...viewProps} accessible={false} tabIndex={-1} onPress={onPress} />
  ) : (
    <View {...viewProps} />
  );
}

function PrimaryCell({
  variant,
  onPress,
  children,
}: RowSurfaceProps & { variant: TextVariant }): ReactElement {
  const content = (
    <TextSlot variant={variant} weight="medium">
      {children}
    </TextSlot>
  );
  return onPress ? (
    <Pressable role="link" hasHoverState={false} onPress={onPress} style={styles.link}>
      {content}
    </Pressable>
  ) : (
    content
  );
}

export function TableRow<Item>({ item, columns, checkbox, onPress }: RowProps<Item>): ReactElement {
  const primaryColumn = findPrimaryColumn(columns);
  return (
    <RowSurface role="row" onPress={onPress} style={[rowStyles.cells, styles.divider, styles.row]}>
      {checkbox && (
        <View role="cell" style={rowStyles.checkbox}>
          {checkbox}
        </View>
      )}
      {columns.map((column) => (
        <View
          key={column.title}
          role="cell"
          style={[getCellStyle(column), !column.isActions && styles.cell]}
        >
          {column === primaryColumn ? (
            <PrimaryCell variant="body" onPress={onPress}>
              {column.renderCell(item)}
            </PrimaryCell>
          ) : (
            <TextSlot align={column.align}>{column.renderCell(item)}</TextSlot>
          )}
        </View>
      ))}
    </RowSurface>
  );
}

/** A row's layout on a phone: the primary cell as a title, above the non-empty cells. */
export function TableCard<Item>({
  item,
  columns,
  checkbox,
  onPress,
}: RowProps<Item>): ReactElement {
  const primaryColumn = findPrimaryColumn(columns);
  const details = columns
    .filter((column) => column !== primaryColumn && !column.isActions)
    .map(({ title, renderCell }) => ({ title, content: renderCell(item) }))
    .filter(({ content }) => content === 0 || Boolean(content));

  return (
    <RowSurface role="listitem" onPress={onPress} style={[styles.divider, styles.card]}>
      <Row>
        {checkbox && <View style={rowStyles.checkbox}>{checkbox}</View>}
        <View style={styles.cardTitle}>
          <PrimaryCell variant="label" onPress={onPress}>
            {primaryColumn?.renderCell(item)}
          </PrimaryCell>
        </View>
        {columns.find((column) => column.isActions)?.renderCell(item)}
      </Row>
      {details.map(({ title, content }) => (
        <DetailRow key={title} label={title}>
          <TextSlot>{content}</TextSlot>
        </DetailRow>
      ))}
    </RowSurface>
  );
}

export const rowStyles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.lg },
  checkbox: { margin: -space.md, marginRight: -space.sm },
});

const styles = StyleSheet.create({
  divider: { borderBottomWidth: 1, borderBottomColor: palette.divider },
  row: { minHeight: 52 },
  cell: { paddingVertical: space.sm },
  link: { minHeight: space.xxl, justifyContent: 'center', outlineOffset: 2 },
  card: { gap: space.xs, padding: space.lg, borderBottomColor: palette.track },
  cardTitle: { flex: 1 },
});
