import { formatCalculation, stepQuantity } from './quantities';

it.each([
  ['1.1', -1, '0.1'],
  ['3,4', 1, '4.4'],
  ['abc', 1, '1'],
  ['1', -1, null],
  ['9999.5', 1, null],
] as const)('steps "%s" by %d to %s', (text, step, expected) => {
  expect(stepQuantity(text, step)).toBe(expected);
});

it.each([
  ['SM', '2 m² × £12.50'],
  ['NO', '2 × £12.50'],
  ['HR', '2 hours × £12.50'],
])('words a calculation in the unit %s', (unit, expected) => {
  expect(formatCalculation({ quantity: '2', unit, unitRatePence: 1250 })).toBe(expected);
});
