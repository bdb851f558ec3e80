import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** Wraps a string or number in Text, and renders any other node unchanged. */
export function TextSlot({ children, ...textProps }: TextProps): ReactNode {
  const isText = typeof children === 'string' || typeof children === 'number';
  return isText ? <Text {...textProps}>{children}</Text> : children;
}
