import { buildRecord, buildSurvey } from '@test/builders/surveys';

import { findNextElementKey } from './elementOrder';

function buildGradedSurvey(...gradedKeys: string[]) {
  const survey = buildSurvey();
  const elementFindings = gradedKeys.map((element) =>
    buildRecord('element_finding', survey.id, { element }),
  );
  return { ...survey, elementFindings };
}

it('passes over a graded element', () => {
  expect(findNextElementKey(buildGradedSurvey('chimney'), 'roof_covering')).toBe('kitchen');
});

it('wraps round to an element that was skipped', () => {
  expect(findNextElementKey(buildGradedSurvey('roof_covering'), 'smoke_alarms')).toBe('chimney');
});

it('finds none when only the current element is ungraded', () => {
  const survey = buildGradedSurvey('roof_covering', 'chimney', 'smoke_alarms');

  expect(findNextElementKey(survey, 'kitchen')).toBeUndefined();
});
