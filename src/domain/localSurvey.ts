import type { PhotoRecord, PropertySummary, SurveyDetail, SurveySummary } from '@/api';

import type { FormDraft } from './formDrafts';

export type SyncState = 'synced' | 'pending' | 'error';

interface DeviceSurveyState {
  /** False once the survey is reassigned or cancelled. It stays while it holds pending work. */
  isVisible: boolean;
  /** The reason for a sync conflict, until the surveyor dismisses it. */
  conflictNotice: string | null;
  syncState: SyncState;
}

export interface LocalSurveySummary extends SurveySummary, DeviceSurveyState {
  property: PropertySummary;
}

export interface LocalPhoto extends PhotoRecord {
  /** Null when this device holds no file, in which case remoteKey locates the image. */
  localUri: string | null;
}

/** A survey as the surveyor sees it: with pending ops applied, and without deleted records. */
export interface LocalSurvey extends SurveyDetail, DeviceSurveyState {
  photos: LocalPhoto[];
  /** Empty while the survey is read-only. */
  formDrafts: FormDraft[];
}

export type ReadOnlyReason = 'unassigned' | 'completed' | 'approved';

export function getReadOnlyReason({
  status,
  isVisible,
}: Pick<LocalSurveySummary, 'status' | 'isVisible'>): ReadOnlyReason | null {
  if (!isVisible) {
    return 'unassigned';
  }
  return status === 'completed' || status === 'approved' ? status : null;
}
