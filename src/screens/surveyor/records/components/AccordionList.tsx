import { createContext, type ReactElement, useCallback, useRef } from 'react';
import { type FlatList, type FlatListProps, useWindowDimensions, View } from 'react-native';

import { ListBody } from '@/components/layout/ScreenBody';
import { space } from '@/theme/tokens';

// Keeps the previous row in view, as confirmation of what was just recorded.
const OPEN_ROW_OFFSET = 56;

// Lets the last rows scroll to the same position as the others.
const END_PADDING_RATIO = 0.25;

export const RevealRowContext = createContext<((row: View | null) => void) | null>(null);

/** Scrolls each AccordionRow that opens to one position, so its tiles are always at the same offset. */
export function AccordionList<Item>(listProps: FlatListProps<Item>): ReactElement {
  const { height } = useWindowDimensions();
  const listRef = useRef<FlatList<Item>>(null);
  const originRef = useRef<View>(null);

  // scrollToIndex would use offsets that were measured before the previous row closed.
  const revealRow = useCallback((row: View | null) => {
    originRef.current?.measureInWindow((_originX, originY) => {
      row?.measureInWindow((_rowX, rowY) => {
        listRef.current?.scrollToOffset({ offset: Math.max(0, rowY - originY - OPEN_ROW_OFFSET) });
      });
    });
  }, []);

  return (
    <RevealRowContext value={revealRow}>
      <ListBody
        {...listProps}
        ref={listRef}
        ListHeaderComponent={<View ref={originRef} collapsable={false} />}
        ListHeaderComponentStyle={{ marginBottom: -space.md }}
        contentContainerStyle={{
          paddingHorizontal: space.md,
          paddingBottom: height * END_PADDING_RATIO,
        }}
      />
    </RevealRowContext>
  );
}
