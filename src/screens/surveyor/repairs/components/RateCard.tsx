import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Link } from '@/components/ui/Link';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CopiedRate } from '@/domain/copiedRate';
import { formatPence } from '@/domain/formatting';
import { formatPerUnit } from '@/domain/quantities';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

interface RateCardProps {
  rate: CopiedRate;
  onChange: () => void;
}

export function RateCard({ rate, onChange }: RateCardProps): ReactElement {
  const { isReadOnly } = useLoadedSurvey();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Badge label={rate.code} tone="primary" />
        {!isReadOnly && (
          <Link role="button" label="Change" accessibilityLabel="Change item" onPress={onChange} />
        )}
      </Row>
      <Stack gap="xs">
        <Text variant="label">{rate.description}</Text>
        <Text tone="neutral">{`${formatPence(rate.unitRatePence)} ${formatPerUnit(rate.unit)}`}</Text>
      </Stack>
    </Card>
  );
}
