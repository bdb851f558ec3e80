import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { SurveySummary, SurveyType } from '@/api';
import type { CompletionIssue } from '@/domain/completion';
import type { FormDraft } from '@/domain/formDrafts';
import type { SurveyorStackParams } from '@/screens/routes';

const MAIN_ROUTES = {
  stock_condition: 'ElementList',
  damp_mould: 'RoomList',
  repairs: 'RepairList',
} as const satisfies Record<SurveyType, keyof SurveyorStackParams>;

export function buildTarget<Name extends keyof SurveyorStackParams>(
  name: Name,
  params: SurveyorStackParams[Name],
): NavigationAction {
  return CommonActions.navigate(name, params);
}

/** The screen on which a survey of this type is recorded. */
export function buildMainTarget({ id, type }: SurveySummary): NavigationAction {
  return buildTarget(MAIN_ROUTES[type], { surveyId: id });
}

/** The screen on which `issue` is fixed. */
export function buildIssueTarget(surveyId: string, issue: CompletionIssue): NavigationAction {
  switch (issue.kind) {
    case 'ungraded_element':
      return buildTarget('ElementList', { surveyId, elementKey: issue.elementKey });
    case 'missing_photo':
      return buildTarget('RoomList', { surveyId, dampFindingId: issue.dampFindingId });
    case 'no_rooms':
      return buildTarget('RoomList', { surveyId });
    case 'no_repairs':
      return buildTarget('RepairEditor', { surveyId });
  }
}

export function buildDraftTarget(draft: FormDraft): NavigationAction {
  const { id, surveyId, parentType, parentId } = draft;
  switch (draft.entity) {
    case 'repair_line':
      return buildTarget('RepairEditor', { surveyId, parentType, parentId, repairLineId: id });
    case 'hazard':
      return buildTarget('HazardEditor', { surveyId, parentType, parentId, hazardId: id });
    case 'no_access_visit':
      return buildTarget('NoAccess', { surveyId, noAccessVisitId: id });
  }
}
