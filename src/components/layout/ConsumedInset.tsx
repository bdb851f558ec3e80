import { type ReactElement, type ReactNode, useMemo } from 'react';
import {
  type Edge,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

interface ConsumedInsetProps {
  edge: Edge;
  children: ReactNode;
}

/** Zeroes the safe-area inset of an `edge` that a tab bar or side rail already pads. */
export function ConsumedInset({ edge, children }: ConsumedInsetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ ...insets, [edge]: 0 }), [insets, edge]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
