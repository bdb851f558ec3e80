import type { DampSeverity, ElementFindingRecord, ReferenceData, SurveyDetail } from '@/api';

import { getElementLabel } from './labels';

export type CompletionIssue =
  | { kind: 'ungraded_element'; elementKey: string }
  | { kind: 'missing_photo'; dampFindingId: string; room: string; severity: DampSeverity }
  | { kind: 'no_rooms' }
  | { kind: 'no_repairs' };

export function isElementAssessed(finding: ElementFindingRecord | undefined): boolean {
  return finding !== undefined && (finding.grade !== null || finding.notPresent);
}

export function isPhotoRequired(severity: DampSeverity): boolean {
  return severity === 'moderate' || severity === 'severe';
}

function listElementIssues({ elementKeys, elementFindings }: SurveyDetail): CompletionIssue[] {
  return elementKeys
    .filter((key) => !isElementAssessed(elementFindings.find(({ element }) => element === key)))
    .map((elementKey) => ({ kind: 'ungraded_element', elementKey }));
}

function listRoomIssues({ dampFindings, photos }: SurveyDetail): CompletionIssue[] {
  if (dampFindings.length === 0) {
    return [{ kind: 'no_rooms' }];
  }
  const photographedIds = new Set(
    photos.filter(({ parentType }) => parentType === 'damp').map(({ parentId }) => parentId),
  );
  return dampFindings
    .filter(({ id, severity }) => isPhotoRequired(severity) && !photographedIds.has(id))
    .map(({ id, room, severity }) => ({
      kind: 'missing_photo',
      dampFindingId: id,
      room,
      severity,
    }));
}

/** `survey` holds no deleted records. */
export function listCompletionIssues(survey: SurveyDetail): CompletionIssue[] {
  switch (survey.type) {
    case 'stock_condition':
      return listElementIssues(survey);
    case 'damp_mould':
      return listRoomIssues(survey);
    case 'repairs':
      return survey.repairLines.length === 0 ? [{ kind: 'no_repairs' }] : [];
  }
}

export function describeCompletionIssue(
  issue: CompletionIssue,
  referenceData: ReferenceData,
): string {
  switch (issue.kind) {
    case 'ungraded_element':
      return `${getElementLabel(referenceData, issue.elementKey)} not graded`;
    case 'missing_photo':
      return `${issue.room} needs a photo`;
    case 'no_rooms':
      return 'Add at least one room';
    case 'no_repairs':
      return 'Add at least one repair';
  }
}
