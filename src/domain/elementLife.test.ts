import { buildRemainingLifeEdit, buildRenewalYearEdit } from './elementLife';

it.each([
  ['4', '2034'],
  ['0', '2030'],
  ['60', '2090'],
  ['', ''],
])(
  'fills in a life of "%s" and the year "%s" from each other',
  (remainingLifeYears, renewalYear) => {
    const expected = { remainingLifeYears, renewalYear };

    expect(buildRemainingLifeEdit(remainingLifeYears, 2030)).toEqual(expected);
    expect(buildRenewalYearEdit(renewalYear, 2030)).toEqual(expected);
  },
);

it.each(['203', '2029', '2091'])('derives no life from the year "%s"', (text) => {
  expect(buildRenewalYearEdit(text, 2030).remainingLifeYears).toBeUndefined();
});
