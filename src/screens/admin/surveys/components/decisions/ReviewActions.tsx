import { type ReactElement, useState } from 'react';

import type { SurveyReview } from '@/api';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { ExportReportButton } from '@/screens/admin/exports/components/ExportReportButton';

import { ApproveSurveyDialog } from './ApproveSurveyDialog';
import { NextSurveyButton } from './NextSurveyButton';
import { ReinstateButton } from './ReinstateButton';
import { ReturnSurveyDialog } from './ReturnSurveyDialog';
import { isAwaitingReview } from '../../surveyStates';

interface ReviewActionsProps {
  review: SurveyReview;
  onOpenSurvey: (surveyId: string) => void;
}

export function ReviewActions({ review, onOpenSurvey }: ReviewActionsProps): ReactElement {
  const { isPhone } = useBreakpoints();
  const { survey } = review;
  const { nextSurveyId } = review.queue;
  const [openDialog, setOpenDialog] = useState<'approve' | 'return' | null>(null);
  const [hasDecided, setHasDecided] = useState(false);
  const isReviewed = survey.status === 'approved' || survey.status === 'returned';
  const dialogProps = {
    review,
    onClose: () => setOpenDialog(null),
    onDecided: () => {
      setOpenDialog(null);
      setHasDecided(true);
    },
  };

  return (
    <>
      {!isPhone && (
        <ExportReportButton surveyId={survey.id} propertyReference={survey.property.reference} />
      )}
      {isAwaitingReview(survey) && (
        <>
          <Button
            label={isPhone ? 'Return' : 'Return to surveyor'}
            accessibilityLabel="Return to surveyor"
            variant="outlined"
            onPress={() => setOpenDialog('return')}
          />
          <Button
            label="Approve"
            icon="check"
            tone="success"
            onPress={() => setOpenDialog('approve')}
          />
        </>
      )}
      {survey.cancelledAt !== null && <ReinstateButton surveyId={survey.id} />}
      {nextSurveyId !== null && isAwaitingReview(survey) && (
        <IconButton
          icon="chevron-right"
          label="Skip to the next survey"
          variant="outlined"
          onPress={() => onOpenSurvey(nextSurveyId)}
        />
      )}
      {nextSurveyId !== null && isReviewed && (
        <NextSurveyButton autoFocus={hasDecided} onPress={() => onOpenSurvey(nextSurveyId)} />
      )}
      {openDialog === 'approve' && <ApproveSurveyDialog {...dialogProps} />}
      {openDialog === 'return' && <ReturnSurveyDialog {...dialogProps} />}
    </>
  );
}
