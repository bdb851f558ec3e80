import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { UrgencyBadge } from '@/components/ui/DomainBadges';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getHazardLabel, HAZARD_LIKELIHOOD_LABELS } from '@/domain/labels';

import { EmptyCard } from './EmptyCard';
import { renderRecordPhotos } from './evidenceColumns';
import { RecordedCaption } from './RecordedCaption';
import { useReview } from '../../hooks/useReview';

export function HazardsCard(): ReactElement {
  const review = useReview();
  const { hazards } = review.survey;
  if (hazards.length === 0) {
    return <EmptyCard title="Hazards" />;
  }
  return (
    <Card title="Hazards">
      <Stack role="list" aria-label="Hazards" gap="xl">
        {hazards.map((hazard) => (
          <Stack key={hazard.id} role="listitem" gap="xs">
            <Row>
              <Stack flex={1}>
                <Text weight="medium">{getHazardLabel(review.referenceData, hazard.category)}</Text>
              </Stack>
              <UrgencyBadge urgency={hazard.urgency} />
            </Row>
            {hazard.description !== '' && <Text>{hazard.description}</Text>}
            <Text tone="neutral">{`${HAZARD_LIKELIHOOD_LABELS[hazard.likelihood]} likelihood`}</Text>
            <RecordedCaption record={hazard} />
            {renderRecordPhotos(review, hazard)}
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
