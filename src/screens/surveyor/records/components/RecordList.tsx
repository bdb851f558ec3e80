import type { ReactElement } from 'react';

import { ListBody } from '@/components/layout/ScreenBody';
import { CardSegment } from '@/components/ui/CardSegment';

interface RecordListProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  emptyView: ReactElement;
  header?: ReactElement;
}

/** A virtualised list that appears as one card. */
export function RecordList<Item extends { id: string }>({
  items,
  renderRow,
  emptyView,
  header,
}: RecordListProps<Item>): ReactElement {
  return (
    <ListBody
      hasGaps={false}
      data={items}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
