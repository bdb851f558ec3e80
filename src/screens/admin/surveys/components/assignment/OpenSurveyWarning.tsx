import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { NewSurvey } from '@/api';
import { listSurveysOptions } from '@/api/@tanstack/react-query.gen';
import { Notice } from '@/components/ui/Notice';
import { useApiClient } from '@/hooks/useActiveSession';

import { OPEN_STATUSES } from '../../surveyStates';

/** Reads `propertyId` and `type` from the enclosing FormProvider. */
export function OpenSurveyWarning(): ReactElement | undefined {
  const client = useApiClient();
  const { propertyId, type } = useWatch<NewSurvey>();
  const { data } = useQuery({
    ...listSurveysOptions({
      client,
      query: { propertyId, type, status: OPEN_STATUSES, pageSize: 1 },
    }),
    enabled: Boolean(propertyId),
  });
  const openSurvey = data?.items[0];
  return (
    openSurvey && (
      <Notice tone="warning">
        {`${openSurvey.surveyorName} already has an open survey of this type at this property.`}
      </Notice>
    )
  );
}
