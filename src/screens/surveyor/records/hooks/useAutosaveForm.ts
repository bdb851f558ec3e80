import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { type Autosave, type FieldErrors, mergeEdit } from '../autosave';

export interface AutosaveForm<Values> {
  values: Values;
  errors: FieldErrors;
  /** For typing: saves after a pause. */
  queueEdit: (edit: Partial<Values>) => void;
  /** Like queueEdit, but an invalid edit restores the checkpoint: "61" never leaves "6" stored. */
  queueAtomicEdit: (edit: Partial<Values>) => void;
  /** Records the current valid values. Call it when a field gains focus. */
  setCheckpoint: () => void;
  /** For a press: saves at once. */
  saveEdit: (edit: Partial<Values>) => void;
  discardEdits: () => void;
  flushDrafts: () => void;
}

export function useAutosaveForm<Values>(
  autosave: Autosave<Values>,
  rowKey: string,
  storedValues: Values,
): AutosaveForm<Values> {
  // Edits outlive their save, so that a write never replaces text under the cursor.
  const [edits, setEdits] = useState<Partial<Values>>(
    () => autosave.store.getState().drafts[rowKey] ?? {},
  );

  const checkpoint = useRef(storedValues);
  const errors = autosave.getErrors(edits);

  function queueEdit(edit: Partial<Values>, rollbackValues?: Values): void {
    setEdits((previousEdits) => mergeEdit(previousEdits, edit));
    autosave.queueEdit(rowKey, edit, rollbackValues);
  }

  function setCheckpoint(): void {
    checkpoint.current = { ...storedValues, ...autosave.getValidFields(edits) };
  }

  function saveEdit(edit: Partial<Values>): void {
    queueEdit(edit);
    void autosave.flushDrafts();
  }

  function discardEdits(): void {
    setEdits({});
    autosave.discardDraft(rowKey);
  }

  return {
    values: { ...storedValues, ...edits },
    errors,
    queueEdit,
    queueAtomicEdit: (edit) => queueEdit(edit, checkpoint.current),
    setCheckpoint,
    saveEdit,
    discardEdits,
    flushDrafts: autosave.flushDrafts,
  };
}

/** Why a closed row holds input that is not stored, if it does. */
export function useDraftWarning<Values>(
  autosave: Autosave<Values>,
  rowKey: string,
): string | undefined {
  return useStore(autosave.store, ({ drafts, status }) => {
    const draft = drafts[rowKey];
    if (draft && Object.keys(autosave.getErrors(draft)).length > 0) {
      return 'A value needs correcting';
    }
    return draft && status === 'failed' ? 'Changes not saved' : undefined;
  });
}
