import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { describeIssue } from '@/components/forms/validationMessages';
import { logError } from '@/core/logging/logError';

export const AUTOSAVE_DELAY_MS = 800;

export type AutosaveStatus = 'saved' | 'saving' | 'invalid' | 'failed';

export type FieldErrors = Partial<Record<string, string>>;

interface AutosaveState<Values> {
  /** Each row's edited fields that are not stored yet: queued, invalid or failed. */
  drafts: Record<string, Partial<Values>>;
  status: AutosaveStatus;
}

export interface Autosave<Values> {
  store: StoreApi<AutosaveState<Values>>;
  getErrors(draft: Partial<Values>): FieldErrors;
  getValidFields(draft: Partial<Values>): Partial<Values>;
  /** While `edit` is invalid, its fields are stored with their `rollbackValues`. */
  queueEdit(rowKey: string, edit: Partial<Values>, rollbackValues?: Partial<Values>): void;
  discardDraft(rowKey: string): void;
  /** Stores every valid field now. Resolves to whether no draft remains. */
  flushDrafts(): Promise<boolean>;
}

function filterFields<Fields extends object>(
  fields: Fields,
  isKept: (name: string, value: unknown) => boolean,
): Fields {
  return Object.fromEntries(Object.entries(fields).filter((entry) => isKept(...entry))) as Fields;
}

function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}

/** A field that is undefined in `edit` is removed from the draft. */
export function mergeEdit<Draft extends object>(draft: Draft | undefined, edit: Draft): Draft {
  return filterFields({ ...draft, ...edit }, (_name, value) => value !== undefined);
}

/** Drafts live outside the rows, so closing a row keeps input that is invalid or failed to save. */
export function createAutosave<Values, Changes>(
  draftSchema: ZodType<Changes, Partial<Values>>,
  saveChanges: (rowKey: string, changes: Changes) => Promise<void>,
): Autosave<Values> {
  const store = createStore<AutosaveState<Values>>(() => ({ drafts: {}, status: 'saved' }));
  const rollbacks = new Map<string, Partial<Values>>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve(true);

  function getDraft(rowKey: string): Partial<Values> {
    return store.getState().drafts[rowKey] ?? {};
  }

  function setDraft(rowKey: string, draft: Partial<Values>): void {
    const otherDrafts = filterFields(store.getState().drafts, (key) => key !== rowKey);
    store.setState({
      drafts: hasFields(draft) ? { ...otherDrafts, [rowKey]: draft } : otherDrafts,
    });
  }

  function getErrors(draft: Partial<Values>): FieldErrors {
    const issues = draftSchema.safeParse(draft, { error: describeIssue }).error?.issues ?? [];
    return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
  }

  function getValidFields(draft: Partial<Values>): Partial<Values> {
    const errors = getErrors(draft);
    return filterFields(draft, (name) => !(name in errors));
  }

  async function saveDraft(rowKey: string): Promise<void> {
    const rollback = rollbacks.get(rowKey);
    const validFields = getValidFields(getDraft(rowKey));
    const savedFields = { ...rollback, ...validFields };
    if (!hasFields(savedFields)) {
      return;
    }
    await saveChanges(rowKey, draftSchema.parse(savedFields));
    if (rollbacks.get(rowKey) === rollback) {
      rollbacks.delete(rowKey);
    }
    // A field that was edited again during the write stays in the draft.
    const savedValues = new Map(Object.entries(validFields));
    setDraft(
      rowKey,
      filterFields(getDraft(rowKey), (name, value) => savedValues.get(name) !== value),
    );
  }

  function getDraftStatus(): AutosaveStatus {
    const drafts = Object.values(store.getState().drafts);
    if (drafts.length === 0) {
      return 'saved';
    }
    return drafts.map(getValidFields).some(hasFields) ? 'saving' : 'invalid';
  }

  async function saveDrafts(): Promise<boolean> {
    const results = await Promise.allSettled(Object.keys(store.getState().drafts).map(saveDraft));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      logError('saveDrafts', failure.reason);
    }
    const status = failure ? 'failed' : getDraftStatus();
    store.setState({ status });
    return status === 'saved';
  }

  function flushDrafts(): Promise<boolean> {
    clearTimeout(flushTimer);
    lastFlush = lastFlush.then(saveDrafts);
    return lastFlush;
  }

  function queueEdit(
    rowKey: string,
    edit: Partial<Values>,
    rollbackValues?: Partial<Values>,
  ): void {
    if (rollbackValues && hasFields(getErrors(edit))) {
      const rollback = filterFields(getValidFields(rollbackValues), (name) => name in edit);
      rollbacks.set(rowKey, { ...rollbacks.get(rowKey), ...rollback });
    }
    setDraft(rowKey, mergeEdit(getDraft(rowKey), edit));
    store.setState(({ status }) => ({ status: status === 'failed' ? status : 'saving' }));
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flushDrafts, AUTOSAVE_DELAY_MS);
  }

  function discardDraft(rowKey: string): void {
    rollbacks.delete(rowKey);
    setDraft(rowKey, {});
    void flushDrafts();
  }

  return { store, getErrors, getValidFields, queueEdit, discardDraft, flushDrafts };
}
