import type { SurveyDetail } from '@/api';
import { RECORD_KINDS, type SurveyRecord } from '@/domain/surveyRecords';

function normalizeField([name, value]: [string, unknown]): [string, unknown] {
  // The server writes microseconds, and the device milliseconds.
  return [name, name.endsWith('At') ? new Date(String(value)).toISOString() : value];
}

/** Lists every record of `survey` in id order, in a form that is equal on device and server. */
export function listComparableRecords(survey: SurveyDetail): SurveyRecord[] {
  return Object.values(RECORD_KINDS)
    .flatMap(({ listName }): SurveyRecord[] => survey[listName])
    .sort((first, second) => first.id.localeCompare(second.id))
    .map((record) => {
      const fields = Object.entries(record).filter(([name]) => name !== 'localUri');
      return Object.fromEntries(fields.map(normalizeField)) as SurveyRecord;
    });
}
