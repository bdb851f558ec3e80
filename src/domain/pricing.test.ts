import fc from 'fast-check';

import cases from '@test/sharedRuleCases.json';

import { calculateLineTotal } from './pricing';

it.each(cases.lineTotals)(
  'prices $quantity at $unitRatePence pence',
  ({ expectedPence, ...line }) => {
    expect(calculateLineTotal(line)).toBe(expectedPence);
  },
);

it('is within half a penny of the exact product, with a tie rounded up', () => {
  const rates = fc.integer({ min: 0, max: 100_000_000 });
  const quantityHundredths = fc.integer({ min: 1, max: 1_000_000 });

  fc.assert(
    fc.property(rates, quantityHundredths, (unitRatePence, hundredths) => {
      const total = calculateLineTotal({ unitRatePence, quantity: (hundredths / 100).toFixed(2) });
      const roundingError = BigInt(total) * 100n - BigInt(unitRatePence) * BigInt(hundredths);

      expect(roundingError > -50n && roundingError <= 50n).toBe(true);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
