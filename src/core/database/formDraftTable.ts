import type { FormDraft } from '@/domain/formDrafts';

import type { SqlConnection } from './sqlConnection';

/** A draft loses its rate if that was not chosen from `rateSetId`. */
export async function selectFormDrafts(
  connection: SqlConnection,
  surveyId: string,
  rateSetId: string | null,
): Promise<FormDraft[]> {
  const rows = await connection.getAllAsync<{ draft: string }>(
    `SELECT iif(rate_set_id IS ?, draft, json_remove(draft, '$.rate')) AS draft
     FROM form_drafts WHERE survey_id = ?`,
    [rateSetId, surveyId],
  );
  return rows.map((row) => JSON.parse(row.draft));
}

export async function selectSurveyIdsWithDrafts(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ survey_id: string }>(
    'SELECT survey_id FROM form_drafts',
    [],
  );
  return rows.map((row) => row.survey_id);
}

export async function upsertFormDraft(
  connection: SqlConnection,
  draft: FormDraft,
  rateSetId: string | null,
): Promise<void> {
  await connection.runAsync('REPLACE INTO form_drafts VALUES (?, ?, ?, ?)', [
    draft.id,
    draft.surveyId,
    rateSetId,
    JSON.stringify(draft),
  ]);
}

export async function deleteFormDraft(connection: SqlConnection, recordId: string): Promise<void> {
  await connection.runAsync('DELETE FROM form_drafts WHERE record_id = ?', [recordId]);
}
