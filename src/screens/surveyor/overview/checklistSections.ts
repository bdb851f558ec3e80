import type { NavigationAction } from '@react-navigation/native';

import type { ReferenceData, SurveyDetail } from '@/api';
import { isPhotoRequired, listCompletionIssues } from '@/domain/completion';
import { listElementSections } from '@/domain/elementSections';

import { buildIssueTarget, buildMainTarget, buildTarget } from './captureTargets';

export interface ChecklistSection {
  title: string;
  completedCount: number;
  /** Null for an open-ended list, which is complete with one record. */
  totalCount: number | null;
  target: NavigationAction;
}

function listDampSections(survey: SurveyDetail): ChecklistSection[] {
  const rooms = {
    title: 'Rooms',
    completedCount: survey.dampFindings.length,
    totalCount: null,
    target: buildMainTarget(survey),
  };
  const requiredCount = survey.dampFindings.filter(({ severity }) =>
    isPhotoRequired(severity),
  ).length;
  if (requiredCount === 0) {
    return [rooms];
  }
  const issues = listCompletionIssues(survey);
  return [
    rooms,
    {
      title: 'Required photos',
      completedCount: requiredCount - issues.length,
      totalCount: requiredCount,
      target: issues[0] ? buildIssueTarget(survey.id, issues[0]) : rooms.target,
    },
  ];
}

export function listChecklistSections(
  survey: SurveyDetail,
  referenceData: ReferenceData,
): ChecklistSection[] {
  switch (survey.type) {
    case 'stock_condition':
      return listElementSections(survey, referenceData).map(
        ({ title, elements, unassessedKeys }) => ({
          title,
          completedCount: elements.length - unassessedKeys.length,
          totalCount: elements.length,
          target: buildTarget('ElementList', {
            surveyId: survey.id,
            elementKey: unassessedKeys[0] ?? elements[0]?.key,
          }),
        }),
      );
    case 'damp_mould':
      return listDampSections(survey);
    case 'repairs':
      return [
        {
          title: 'Priced repairs',
          completedCount: survey.repairLines.length,
          totalCount: null,
          target: buildMainTarget(survey),
        },
      ];
  }
}
