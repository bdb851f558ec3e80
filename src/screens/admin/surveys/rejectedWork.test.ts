import type { RejectedWork } from '@/api';

import { describeRecovery, describeRejectedWork } from './rejectedWork';

const WORK: RejectedWork = {
  surveyId: 'survey',
  address: '14 Alder Close',
  surveyorId: 'priya',
  surveyorName: 'Priya',
  recordIds: ['room', 'photo'],
  safetySummaries: ['Severe damp in Bedroom 1'],
  rejectedAt: '2026-11-02T09:30:00Z',
};

it('names each safety finding', () => {
  expect(describeRejectedWork(WORK)).toContain('including: Severe damp in Bedroom 1.');
});

it.each([
  ['in_progress', 'sam', 'assign the survey back to Priya'],
  ['completed', 'sam', 'return the survey, then assign it back to Priya'],
  ['completed', 'priya', 'return the survey to Priya'],
  ['returned', 'priya', 'will arrive when the phone next syncs'],
  ['approved', 'priya', 'ask Priya for the details'],
] as const)(
  'describes the recovery of a survey that is %s with %s',
  (status, surveyorId, expected) => {
    expect(describeRecovery(WORK, { status, surveyorId })).toContain(expected);
  },
);
