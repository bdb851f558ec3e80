import type { ElementDefinition, ReferenceData, SurveyDetail } from '@/api';

import { isElementAssessed } from './completion';
import { groupBy } from './groupBy';

export interface ElementSection {
  title: string;
  elements: ElementDefinition[];
  unassessedKeys: string[];
}

export function listElementSections(
  survey: SurveyDetail,
  referenceData: ReferenceData,
): ElementSection[] {
  const assessedKeys = survey.elementFindings
    .filter(isElementAssessed)
    .map(({ element }) => element);
  const surveyElements = referenceData.elements.filter(({ key }) =>
    survey.elementKeys.includes(key),
  );
  return [...groupBy(surveyElements, ({ section }) => section)].map(([title, elements]) => ({
    title,
    elements,
    unassessedKeys: elements.map(({ key }) => key).filter((key) => !assessedKeys.includes(key)),
  }));
}
