import type { PullResponse, PushRequest } from '@/api';
import { filterRecords, findRecord } from '@/domain/surveyRecords';

import type { FakeDatabase } from './fakeDatabase';

/** Lists the records that a push would create and store exactly as they were sent. */
export function listVerbatimRecordIds(database: FakeDatabase, { ops }: PushRequest): string[] {
  return ops.flatMap((op) => {
    if (op.entity === 'survey' || op.entity === 'repair_line') {
      return [];
    }
    const survey = database.getSurvey(op.payload.surveyId);
    return survey && !findRecord(survey, op.entity, op.entityId) ? op.entityId : [];
  });
}

export function omitRecords(page: PullResponse, recordIds: string[]): PullResponse {
  const surveys = page.surveys.map((survey) =>
    filterRecords(survey, ({ id }) => !recordIds.includes(id)),
  );
  return { ...page, surveys };
}
