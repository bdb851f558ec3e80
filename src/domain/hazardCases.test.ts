import { buildHazardCase, buildStep } from '@test/builders/hazardCases';
import { buildRecord, buildSurvey } from '@test/builders/surveys';

import { describeDampRooms, describeDeadline } from './hazardCases';

const NOW = new Date(2027, 0, 13, 15, 0);

describe('describeDeadline', () => {
  it.each([
    ['2027-01-11', 'overdue', '2 days late'],
    ['2027-01-12', 'overdue', '1 day late'],
    ['2027-01-13', 'imminent', 'due today'],
    ['2027-01-18', 'upcoming', 'due 18 Jan'],
  ])('describes the due date %s as %s', (dueDate, state, text) => {
    expect(describeDeadline(buildStep({ dueDate }), NOW)).toEqual({ state, text });
  });

  it.each([
    ['2027-01-14T10:59', 'imminent', '19 hours left'],
    ['2027-01-13T15:40', 'imminent', '40 minutes left'],
    ['2027-01-13T14:00', 'overdue', '1 hour late'],
    ['2027-01-10T14:00', 'overdue', '3 days late'],
  ])('describes the due time %s as %s', (dueAt, state, text) => {
    expect(describeDeadline(buildStep({ dueAt }), NOW)).toEqual({ state, text });
  });

  it('returns null for a step with no target', () => {
    expect(describeDeadline(buildStep(), NOW)).toBeNull();
  });
});

describe('describeDampRooms', () => {
  const buildRoom = (room: string, severity: 'severe' | 'minor') =>
    buildRecord('damp_finding', buildSurvey().id, { room, severity, cause: 'rising' });

  it('lists the severe rooms, and each cause once', () => {
    const dampFindings = [
      buildRoom('Kitchen', 'severe'),
      buildRoom('WC', 'minor'),
      buildRoom('Hall', 'severe'),
    ];

    expect(describeDampRooms(buildHazardCase({ dampFindings }))).toBe('Kitchen, Hall · Rising');
  });

  it('lists downgraded rooms when none is severe', () => {
    const dampFindings = [buildRoom('WC', 'minor')];

    expect(describeDampRooms(buildHazardCase({ dampFindings }))).toBe('WC · Rising');
  });
});
