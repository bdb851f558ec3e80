import { createContext } from 'react';

import type { ReferenceData, SurveyReview } from '@/api';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export type Review = SurveyReview & { referenceData: ReferenceData };

export const ReviewContext = createContext<Review | null>(null);

export function useReview(): Review {
  return useRequiredContext(ReviewContext, 'ReviewContext');
}
