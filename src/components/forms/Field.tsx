import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface FieldProps {
  /** Also the control's accessible name. */
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Places a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <Stack gap="xs" style={style}>
      {!isLabelHidden && (
        <Text variant="overline" tone="neutral">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="neutral">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
