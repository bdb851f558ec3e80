import { buildProperty, buildSurvey } from '@test/builders/surveys';

import { getOpenReturnComment, groupSurveysByTab, matchesSearch } from './surveyTabs';

function buildSurveyAt(address, postcode = 'LS7 3PD') {
  return buildSurvey({ property: buildProperty({ address, postcode }) });
}

describe('groupSurveysByTab', () => {
  it('lists a returned survey before an assigned one that is due earlier', () => {
    const assigned = buildSurvey({ dueDate: '2027-01-01' });
    const returned = buildSurvey({ status: 'returned', dueDate: '2027-06-01' });

    expect(groupSurveysByTab([assigned, returned]).toDo).toEqual([returned, assigned]);
  });

  it('orders by due date, with undated surveys last', () => {
    const surveys = [null, '2027-02-01', '2027-01-15'].map((dueDate) => buildSurvey({ dueDate }));

    const dueDates = groupSurveysByTab(surveys).toDo.map(({ dueDate }) => dueDate);

    expect(dueDates).toEqual(['2027-01-15', '2027-02-01', null]);
  });

  it('orders one day by postcode and then address, comparing numbers by value', () => {
    const expected = [
      buildSurveyAt('2 Kiln Lane', 'LS9 1AA'),
      buildSurveyAt('10 Kiln Lane', 'LS9 1AA'),
      buildSurveyAt('1 Beck Street', 'LS11 1AA'),
    ];

    expect(groupSurveysByTab(expected.toReversed()).toDo).toEqual(expected);
  });

  it('lists completed and approved surveys together, latest first', () => {
    const approved = buildSurvey({ status: 'approved', completedAt: '2027-01-04T10:00:00Z' });
    const completed = buildSurvey({ status: 'completed', completedAt: '2027-01-05T10:00:00Z' });

    expect(groupSurveysByTab([approved, completed]).completed).toEqual([completed, approved]);
  });
});

describe('matchesSearch', () => {
  const survey = buildSurveyAt("Tŷ Gwyn, St Mary's Road");

  it.each(['road GWYN', 'ty gwyn', 'st. mary’s', 'ls73pd', 'LS7 3PD', 'p-10482', 'stock'])(
    'matches %j',
    (searchText) => {
      expect(matchesSearch(survey, searchText)).toBe(true);
    },
  );

  it('does not match a number inside a longer one', () => {
    expect(matchesSearch(survey, '48')).toBe(false);
  });

  it('requires every word to match', () => {
    expect(matchesSearch(survey, 'gwyn lane')).toBe(false);
  });
});

describe('getOpenReturnComment', () => {
  it.each([
    ['returned', 'Recheck roof'],
    ['in_progress', 'Recheck roof'],
    ['completed', null],
  ])('for status %s returns %j', (status, expected) => {
    expect(getOpenReturnComment(buildSurvey({ status, returnComment: 'Recheck roof' }))).toBe(
      expected,
    );
  });
});
