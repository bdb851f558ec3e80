import type { SurveyDetail } from '@/api';

import type { SqlConnection } from './sqlConnection';

export interface StoredSurvey {
  /** The survey as last pulled, with the ops that the server has applied since. */
  serverCopy: SurveyDetail;
  isVisible: boolean;
  conflictNotice: string | null;
  /** The first rate set that arrived after the survey was started without one. */
  fallbackRateSetId: string | null;
}

interface SurveyRow {
  document: string;
  is_visible: number;
  conflict_notice: string | null;
  fallback_rate_set_id: string | null;
}

const STATE_COLUMNS = 'is_visible, conflict_notice, fallback_rate_set_id';

const LISTS_OMITTED_FROM_SUMMARY: Partial<SurveyDetail> = {
  elementKeys: [],
  requiredElementKeys: [],
  previousGrades: [],
  elementFindings: [],
  dampFindings: [],
  hazards: [],
  repairLines: [],
  photos: [],
};

function parseSurveyRow(row: SurveyRow): StoredSurvey {
  return {
    serverCopy: JSON.parse(row.document),
    isVisible: row.is_visible === 1,
    conflictNotice: row.conflict_notice,
    fallbackRateSetId: row.fallback_rate_set_id,
  };
}

export async function selectSurvey(
  connection: SqlConnection,
  surveyId: string,
): Promise<StoredSurvey | null> {
  const [row] = await connection.getAllAsync<SurveyRow>(
    `SELECT detail AS document, ${STATE_COLUMNS}
     FROM surveys JOIN survey_details ON survey_id = id WHERE id = ?`,
    [surveyId],
  );
  return row ? parseSurveyRow(row) : null;
}

export async function requireSurvey(
  connection: SqlConnection,
  surveyId: string,
): Promise<StoredSurvey> {
  const survey = await selectSurvey(connection, surveyId);
  if (survey === null) {
    throw new Error(`surveyId ${surveyId} is not stored on this device`);
  }
  return survey;
}

/** In each serverCopy, every list but noAccessVisits is empty. */
export async function selectSurveySummaries(connection: SqlConnection): Promise<StoredSurvey[]> {
  const rows = await connection.getAllAsync<SurveyRow>(
    `SELECT summary AS document, ${STATE_COLUMNS} FROM surveys`,
    [],
  );
  return rows.map(parseSurveyRow);
}

export async function upsertServerCopy(
  connection: SqlConnection,
  survey: SurveyDetail,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO surveys (id, summary) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET summary = excluded.summary`,
    [survey.id, JSON.stringify({ ...survey, ...LISTS_OMITTED_FROM_SUMMARY })],
  );
  await connection.runAsync('REPLACE INTO survey_details VALUES (?, ?)', [
    survey.id,
    JSON.stringify(survey),
  ]);
}

export async function updateSurveyVisibility(
  connection: SqlConnection,
  visibleSurveyIds: string[],
): Promise<void> {
  await connection.runAsync(
    'UPDATE surveys SET is_visible = id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(visibleSurveyIds)],
  );
}

export async function updateConflictNotice(
  connection: SqlConnection,
  surveyId: string,
  notice: string | null,
): Promise<void> {
  await connection.runAsync('UPDATE surveys SET conflict_notice = ? WHERE id = ?', [
    notice,
    surveyId,
  ]);
}

export async function updateFallbackRateSet(
  connection: SqlConnection,
  surveyIds: string[],
  rateSetId: string | null,
): Promise<void> {
  await connection.runAsync(
    'UPDATE surveys SET fallback_rate_set_id = ? WHERE id IN (SELECT value FROM json_each(?))',
    [rateSetId, JSON.stringify(surveyIds)],
  );
}

/** Foreign keys refuse the deletion of a survey that still has an op or a photo file. */
export async function deleteSurveys(connection: SqlConnection, surveyIds: string[]): Promise<void> {
  await connection.runAsync('DELETE FROM surveys WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(surveyIds),
  ]);
}
