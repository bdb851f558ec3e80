import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text, type TextProps } from './Text';

/** Text that a screen reader announces when it appears or changes. */
export function LiveText(textProps: TextProps & { children: string }): ReactElement {
  useAnnouncement(textProps.children);

  return <Text aria-live="polite" {...textProps} />;
}
