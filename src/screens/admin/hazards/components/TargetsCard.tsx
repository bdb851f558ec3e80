import type { ReactElement } from 'react';

import type { HazardCaseDetail } from '@/api';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

import { StepRow } from './StepRow';

export function TargetsCard({ hazardCase }: { hazardCase: HazardCaseDetail }): ReactElement {
  return (
    <Card title="Targets and progress" isFlush>
      {hazardCase.steps.map((step) => (
        <StepRow
          key={step.name}
          hazardCaseId={hazardCase.id}
          step={step}
          isReadOnly={hazardCase.closedAt !== null}
        />
      ))}
      <ListRow
        title={
          <Text variant="caption" tone="neutral">
            Targets follow the Awaab’s Law periods for England and count from the surveyor’s visit.
            They are a guide, not legal advice.
          </Text>
        }
      />
    </Card>
  );
}
