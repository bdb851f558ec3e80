import { buildRecord, buildSurvey } from '@test/builders/surveys';

import { suggestRepairLocations, suggestRoomNames } from './locationSuggestions';

it('suggests unused rooms and the next bedroom', () => {
  expect(suggestRoomNames(['kitchen', 'Bedroom 1']).slice(0, 3)).toEqual([
    'Bathroom',
    'Living room',
    'Bedroom 2',
  ]);
});

it("suggests the survey's own locations before the presets", () => {
  const survey = buildSurvey();
  const repairLines = [buildRecord('repair_line', survey.id, { location: 'Kitchen, rear wall' })];

  expect(suggestRepairLocations({ ...survey, repairLines }, 'ki')).toEqual([
    'Kitchen, rear wall',
    'Kitchen',
  ]);
});
