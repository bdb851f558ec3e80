import { useState } from 'react';

import type { FormDraft } from '@/domain/formDrafts';
import {
  findRecord,
  type RecordEntity,
  type RecordReference,
  type SurveyRecord,
} from '@/domain/surveyRecords';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';

import { useLoadedSurvey } from './useLoadedSurvey';

export interface EditedRecord<Entity extends RecordEntity> {
  reference: RecordReference<Entity>;
  /** The record as it was when the form opened. Undefined for a new one. */
  record: SurveyRecord<Entity> | undefined;
  /** Input that was not saved before the app closed. */
  restoredDraft: FormDraft | undefined;
}

/** A new record takes its id when the form opens, so a double tap on Save stores it once. */
export function useEditedRecord<Entity extends RecordEntity>(
  entity: Entity,
  recordId: string | undefined,
): EditedRecord<Entity> {
  const { storage } = useSurveyorServices();
  const { survey } = useLoadedSurvey();
  const [editedRecord] = useState(() => {
    const id = recordId ?? storage.generateId();
    return {
      reference: { entity, surveyId: survey.id, id },
      record: findRecord(survey, entity, id),
      restoredDraft: survey.formDrafts.find((draft) => draft.id === id),
    };
  });
  return editedRecord;
}
