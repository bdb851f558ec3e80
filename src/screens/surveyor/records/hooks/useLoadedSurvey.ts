import { createContext } from 'react';

import type { LoadedSurvey } from '@/components/sync/SurveyLoader';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export const LoadedSurveyContext = createContext<LoadedSurvey | null>(null);

/** Re-renders its caller after every write, so a list's closed rows must not use it. */
export function useLoadedSurvey(): LoadedSurvey {
  return useRequiredContext(LoadedSurveyContext, 'LoadedSurveyContext');
}
