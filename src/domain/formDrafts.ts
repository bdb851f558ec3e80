import type { CopiedRate } from './copiedRate';
import type { RecordReference } from './surveyRecords';

/** The records whose form has a Save button. */
export type EditorEntity = 'repair_line' | 'hazard' | 'no_access_visit';

/** A form's input before Save. It persists across restarts, and never syncs. */
export interface FormDraft extends RecordReference<EditorEntity> {
  /** Not validated. */
  values: object;
  parentType?: 'element' | 'damp';
  parentId?: string;
  rate?: CopiedRate;
}
