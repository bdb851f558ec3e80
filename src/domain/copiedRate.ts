import type { RateItemSummary, RepairLineRecord } from '@/api';

/** The part of a repair line that comes from the rate set. A later import never changes it. */
export type CopiedRate = Pick<
  RepairLineRecord,
  'rateItemId' | 'code' | 'description' | 'unit' | 'unitRatePence'
>;

export function copyRate({ id, code, description, unit, ratePence }: RateItemSummary): CopiedRate {
  return { rateItemId: id, code, description, unit, unitRatePence: ratePence };
}
