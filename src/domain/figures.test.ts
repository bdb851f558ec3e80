import { formatCompactPounds, formatPercent, parsePounds } from './figures';

it.each([
  [0, '£0'],
  [99_949, '£999'],
  [435_000, '£4.35k'],
  [99_960_000, '£1m'],
  [391_200_000_000, '£3.91bn'],
])('formats %i pence as %s', (pence, expected) => {
  expect(formatCompactPounds(pence)).toBe(expected);
});

it.each([
  [0, 0, '0%'],
  [1, 1000, '<1%'],
  [1, 3, '33%'],
  [999, 1000, '>99%'],
  [7, 7, '100%'],
])('formats %i of %i as %s', (part, whole, expected) => {
  expect(formatPercent(part, whole)).toBe(expected);
});

it.each([
  ['0', 0],
  ['19.99', 1999],
  ['12,5', 1250],
  [' £5,600.50 ', 560_050],
  ['1,250', 125_000],
])('parses %j as %i pence', (text, expected) => {
  expect(parsePounds(text)).toBe(expected);
});

it.each(['', '-1', '1e3', '1.250', '0,500', '12,34,567'])('refuses %j as pounds', (text) => {
  expect(parsePounds(text)).toBeNull();
});
