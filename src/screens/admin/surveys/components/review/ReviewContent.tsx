import type { ReactElement } from 'react';

import { useBreakpoints } from '@/hooks/useBreakpoints';
import { SidePanelLayout } from '@/screens/admin/components/SidePanelLayout';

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
  const historyCard = <HistoryCard surveyId={survey.id} />;

  return (
    <ReviewContext value={review}>
      {rejectedWork.map((work) => (
        <RejectedWorkAlert key={work.surveyorId} work={work} />
      ))}
      <StatusNotices />
      <SidePanelLayout
        panel={
          <>
            <SummaryCard />
            <HazardsCard />
            {isWide && historyCard}
          </>
        }
      >
        {survey.type === 'stock_condition' && <ElementsCard />}
        {survey.type === 'damp_mould' && <RoomsCard />}
        <RepairsCard />
        <SurveyPhotosCard />
        <NoAccessVisitsCard />
        {!isWide && historyCard}
      </SidePanelLayout>
    </ReviewContext>
  );
}
