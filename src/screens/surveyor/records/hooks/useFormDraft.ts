import { useEffect, useRef } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';

import { logError } from '@/core/logging/logError';
import type { FormDraft } from '@/domain/formDrafts';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { discardFormDraft, saveFormDraft } from '@/services/survey-records/formDrafts';

import { useLoadedSurvey } from './useLoadedSurvey';

// The input stays on screen, and Save reports a storage failure itself.
function logDraftError(error: unknown): void {
  logError('Form draft', error);
}

/** Stores the form's values while `isUnsaved`, so that they survive the app being killed. */
export function useFormDraft<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
  fields: Omit<FormDraft, 'values'>,
  isUnsaved: boolean,
): void {
  const { storage } = useSurveyorServices();
  const { rateSetId } = useLoadedSurvey().survey;
  const values = useWatch({ control });
  // A string, so that the effect runs only when the content changes.
  const draftJson = isUnsaved ? JSON.stringify({ ...fields, values }) : null;
  const storedJson = useRef<string | null>(null);

  useEffect(() => {
    if (draftJson === storedJson.current) {
      return;
    }
    storedJson.current = draftJson;
    const write =
      draftJson === null
        ? discardFormDraft(storage, fields.id)
        : saveFormDraft(storage, JSON.parse(draftJson), rateSetId);
    write.catch(logDraftError);
  }, [draftJson, fields.id, rateSetId, storage]);
}
