import type { ReactElement } from 'react';

import { Row, Stack } from '@/components/ui/Stack';
import { useBreakpoints } from '@/hooks/useBreakpoints';


import { ElementsCard } from './ElementsCard';
import { HazardsCard } from './HazardsCard';
import { HistoryCard } from './HistoryCard';
import { NoAccessVisitsCard } from './NoAccessVisitsCard';
import { RejectedWorkAlert } from './RejectedWorkAlert';
import { RepairsCard } from './RepairsCard';
import { RoomsCard } from './RoomsCard';
import { StatusNotices } from './StatusNotices';
import { SummaryCard } from './SummaryCard';
import { SurveyPhotosCard } from './SurveyPhotosCard';
import { type Review, ReviewContext } from '../../hooks/useReview';

export function ReviewContent({ review }: { review: Review }): ReactElement {
  const { isWide } = useBreakpoints();
  const { survey, rejectedWork } = review;
  const findingCards = (
    <>
      {survey.type === 'stock_condition' && <ElementsCard />}
      {survey.type === 'damp_mould' && <RoomsCard />}
      <RepairsCard />
      <SurveyPhotosCard />
      <NoAccessVisitsCard />
    </>
  );

  return (
    <ReviewContext value={review}>
      {rejectedWork.map((work) => (
        <RejectedWorkAlert key={work.surveyorId} work={work} />
      ))}
      <StatusNotices />
      <Row gap="lg" align="flex-start">
        {isWide && (
          <Stack gap="lg" flex={5}>
            {findingCards}
          </Stack>
        )}
        <Stack gap="lg" flex={2}>
          <SummaryCard />
          <HazardsCard />
          {!isWide && findingCards}
          <HistoryCard surveyId={survey.id} />
        </Stack>
      </Row>
    </ReviewContext>
  );
}
