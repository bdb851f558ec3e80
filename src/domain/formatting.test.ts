import { formatPence, splitAddress } from './formatting';

it.each([
  [0, '£0.00'],
  [5, '£0.05'],
  [4250, '£42.50'],
  [1_000_000_000_001, '£10,000,000,000.01'],
])('formats %i pence as %s', (pence, expectedText) => {
  expect(formatPence(pence)).toBe(expectedText);
});

it.each([
  ['14 Alder Close, Leeds', '14 Alder Close'],
  ['Flat 12, Rowan Court, Leeds', 'Flat 12, Rowan Court'],
  ['7a, Kiln Lane, Leeds', '7a, Kiln Lane'],
  ['Rose Cottage', 'Rose Cottage'],
])('takes the address line of "%s"', (address, expectedLine) => {
  expect(splitAddress(address).addressLine).toBe(expectedLine);
});
