import { useMutation } from '@tanstack/react-query';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import type { HazardCaseStep } from '@/api';
import { updateHazardCaseMutation } from '@/api/@tanstack/react-query.gen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate, joinDetails } from '@/domain/formatting';
import { describeDeadline, STEP_LABELS } from '@/domain/hazardCases';
import { useApiClient } from '@/hooks/useActiveSession';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Tone } from '@/theme/tokens';

import { DEADLINE_TONES } from './DeadlineBadge';

function describeTarget({ dueAt, dueDate }: HazardCaseStep): string {
  if (dueAt !== null) {
    return `Target ${formatDate(dueAt, 'dateTime')}`;
  }
  return dueDate === null ? 'No target' : `Target ${formatDate(dueDate)}`;
}

function getStepBadge(
  step: HazardCaseStep,
  isReadOnly: boolean,
  now: Date,
): { label: string; tone: Tone } | null {
  if (step.completedAt !== null) {
    const wasLate = describeDeadline(step, parseISO(step.completedAt))?.state === 'overdue';
    return wasLate
      ? { label: 'Recorded after target', tone: 'warning' }
      : { label: 'Done', tone: 'success' };
  }
  if (isReadOnly) {
    return { label: 'Not recorded', tone: 'neutral' };
  }
  const deadline = describeDeadline(step, now);
  if (deadline === null) {
    return null;
  }
  const label = deadline.state === 'upcoming' ? 'To do' : deadline.text.replace('due', 'Due');
  return { label, tone: DEADLINE_TONES[deadline.state] };
}

interface StepRowProps {
  hazardCaseId: string;
  step: HazardCaseStep;
  isReadOnly: boolean;
}

export function StepRow({ hazardCaseId, step, isReadOnly }: StepRowProps): ReactElement {
  const client = useApiClient();
  const { showMessage, showError } = useSnackbar();
  const { mutate, isPending } = useMutation(updateHazardCaseMutation({ client }));
  const badge = getStepBadge(step, isReadOnly, useCurrentTime());
  const isCompleted = step.completedAt !== null;
  const actionLabel = isCompleted ? 'Undo' : 'Mark done';

  function toggleStep(): void {
    mutate(
      { client, path: { id: hazardCaseId }, body: { [step.name]: !isCompleted } },
      {
        onSuccess: () => showMessage(isCompleted ? 'Step undone' : 'Step recorded'),
        onError: showError,
      },
    );
  }

  return (
    <ListRow
      icon={isCompleted ? 'check-circle' : 'clock-outline'}
      iconTone={isCompleted ? 'success' : badge?.tone}
      title={
        <Row wrap>
          <Text weight="medium">{STEP_LABELS[step.name]}</Text>
          {badge && <Badge {...badge} />}
        </Row>
      }
      subtitle={joinDetails(
        describeTarget(step),
        step.completedAt && `Recorded ${formatDate(step.completedAt, 'dateTime')}`,
      )}
      trailing={
        !isReadOnly && (
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${STEP_LABELS[step.name]}`}
            variant={isCompleted ? 'text' : 'outlined'}
            isBusy={isPending}
            onPress={toggleStep}
          />
        )
      }
    />
  );
}
