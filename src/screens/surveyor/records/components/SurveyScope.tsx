import type { ReactElement, ReactNode } from 'react';

import { SurveyLoader } from '@/components/sync/SurveyLoader';

import { LoadedSurveyContext } from '../hooks/useLoadedSurvey';

interface SurveyScopeProps {
  surveyId: string;
  title: string;
  children: ReactNode;
}

/** Renders `children` once the survey has loaded, and supplies it to useLoadedSurvey. */
export function SurveyScope({ children, ...loaderProps }: SurveyScopeProps): ReactElement {
  return (
    <SurveyLoader {...loaderProps}>
      {(loadedSurvey) => <LoadedSurveyContext value={loadedSurvey}>{children}</LoadedSurveyContext>}
    </SurveyLoader>
  );
}
