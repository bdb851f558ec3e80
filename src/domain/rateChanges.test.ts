import { describeRateChange, parseAdjustmentPercent } from './rateChanges';

it.each([
  ['', '0'],
  ['−7,5 %', '-7.5'],
  ['+3', '+3'],
  ['-100', null],
  ['-', null],
  ['1e2', null],
])('parses the adjustment "%s" as %s', (text, expected) => {
  expect(parseAdjustmentPercent(text)).toBe(expected);
});

it.each([
  [4800, 5040, { label: '+5%', isLarge: false }],
  [1000, 925, { label: '−7.5%', isLarge: false }],
  [1250, 2000, { label: '+60%', isLarge: true }],
  [100_000, 100_001, { label: '+0.001%', isLarge: false }],
  [0, 500, { label: 'Was free', isLarge: true }],
  [0, 0, { label: 'None', isLarge: false }],
])('describes a change from %i to %i pence', (currentPence, newPence, expected) => {
  expect(describeRateChange(currentPence, newPence)).toEqual(expected);
});
