import { buildSurvey, REFERENCE_DATA } from '@test/builders/surveys';
import cases from '@test/sharedRuleCases.json';

import { describeCompletionIssue, listCompletionIssues } from './completion';
import { RECORD_KINDS } from './surveyRecords';

it.each(cases.completions)('$name', ({ type, elementKeys, records, expectedIssues }) => {
  const lists = Object.entries(records).map(([entity, rows]) => [
    RECORD_KINDS[entity].listName,
    rows,
  ]);
  const survey = buildSurvey({ type, elementKeys, ...Object.fromEntries(lists) });

  const issues = listCompletionIssues(survey);

  expect(issues.map((issue) => describeCompletionIssue(issue, REFERENCE_DATA))).toEqual(
    expectedIssues,
  );
});
