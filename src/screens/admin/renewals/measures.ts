import type { RenewalTotal } from '@/api';
import { formatCompactNumber, formatCompactPounds, formatWholePounds } from '@/domain/figures';
import { formatCount, formatInteger, joinDetails } from '@/domain/formatting';

/** How the forecast is read in one unit. */
export interface Measure {
  getValue: (total: RenewalTotal) => number;
  getEstimatedValue: (total: RenewalTotal) => number;
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
  minTickStep: number;
}

export const MEASURES = {
  pounds: {
    getValue: (total) => total.costPence,
    getEstimatedValue: (total) => total.estimatedCostPence,
    formatValue: formatCompactPounds,
    formatTick: formatCompactPounds,
    minTickStep: 100,
  },
  homes: {
    getValue: (total) => total.renewalCount,
    getEstimatedValue: (total) => total.estimatedCount,
    formatValue: formatInteger,
    formatTick: formatCompactNumber,
    minTickStep: 1,
  },
} satisfies Record<string, Measure>;

/** Across elements the noun is "renewal", because one home can have several. */
export function describeRenewals(
  { renewalCount, costPence }: RenewalTotal,
  noun: 'home' | 'renewal',
): string {
  return joinDetails(
    formatCount(renewalCount, noun),
    costPence > 0 && formatWholePounds(costPence),
  );
}
