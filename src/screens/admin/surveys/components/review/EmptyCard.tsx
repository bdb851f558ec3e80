import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import { useReview } from '../../hooks/useReview';
import { isSurveyOpen } from '../../surveyStates';

export function EmptyCard({ title }: { title: string }): ReactElement {
  const { survey } = useReview();
  return (
    <Card title={title} trailing={isSurveyOpen(survey) ? 'None received yet' : 'None recorded'} />
  );
}
