import type { ReactElement, Ref } from 'react';
import {
  FlatList,
  type FlatListProps,
  type ScrollViewProps,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { space } from '@/theme/tokens';

import { KeyboardScrollView, type KeyboardScrollViewProps } from './KeyboardScrollView';

/** Keeps a phone screen's content readable on a tablet. */
export const contentColumn: ViewStyle = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
};

export function ScrollBody({
  contentContainerStyle,
  ...scrollProps
}: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardScrollView
      {...scrollProps}
      contentContainerStyle={[styles.content, styles.spaced, contentContainerStyle]}
    />
  );
}

function renderScrollView(scrollProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardScrollView {...scrollProps} />;
}

/** A custom scroll component ignores `onRefresh`: pass `refreshControl`. */
interface ListBodyProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh' | 'refreshing'> {
  ref?: Ref<FlatList<Item>>;
  /** Set to false when the items are CardSegments. */
  hasGaps?: boolean;
}

export function ListBody<Item>({
  hasGaps = true,
  contentContainerStyle,
  ...listProps
}: ListBodyProps<Item>): ReactElement {
  return (
    <FlatList
      // Android blurs a focused input when its row is clipped.
      removeClippedSubviews={false}
      {...listProps}
      renderScrollComponent={renderScrollView}
      contentContainerStyle={[styles.content, hasGaps && styles.spaced, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, paddingVertical: space.lg },
  spaced: { gap: space.md },
});
