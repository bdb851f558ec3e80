import { calculateAxisTicks } from './axisTicks';

it.each([
  [0, [0, 1]],
  [2, [0, 1, 2]],
  [936, [0, 200, 400, 600, 800, 1000]],
  [2600, [0, 1000, 2000, 3000]],
])('gives round ticks that cover %i', (maxValue, expected) => {
  expect(calculateAxisTicks(maxValue, 1)).toEqual(expected);
});
