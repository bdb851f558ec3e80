import type { SurveyDetail } from '@/api';

import { isElementAssessed } from './completion';

/** The first unassessed element after `currentKey`, wrapping round to those that were skipped. */
export function findNextElementKey(
  { elementKeys, elementFindings }: SurveyDetail,
  currentKey: string | null,
): string | undefined {
  const startIndex = elementKeys.findIndex((key) => key === currentKey) + 1;
  return [...elementKeys.slice(startIndex), ...elementKeys.slice(0, startIndex)].find(
    (key) =>
      key !== currentKey &&
      !isElementAssessed(elementFindings.find(({ element }) => element === key)),
  );
}
