import type { SurveyReview } from '@/api';

export interface DecisionDialogProps {
  review: SurveyReview;
  onDecided: () => void;
  onClose: () => void;
}
