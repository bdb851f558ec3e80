import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPence } from '@/domain/formatting';

interface FooterTotalProps {
  label: string;
  /** Null shows a dash, for a total that cannot be calculated yet. */
  totalPence: number | null;
}

export function FooterTotal({ label, totalPence }: FooterTotalProps): ReactElement {
  return (
    <Row wrap justify="space-between" aria-live="polite">
      <Text variant="bodyLarge" tone="neutral">
        {label}
      </Text>
      <Text variant="title" tone={totalPence === null ? 'neutral' : 'success'}>
        {totalPence === null ? '—' : formatPence(totalPence)}
      </Text>
    </Row>
  );
}
