import { quantitySchema } from './captureForms';
import { formatPence } from './formatting';
import { formatUnit } from './labels';
import { parseHundredths } from './pricing';

/** Returns null when the result would be out of range. Invalid `text` counts as zero. */
export function stepQuantity(text: string, step: 1 | -1): string | null {
  const hundredths = parseHundredths(quantitySchema.safeParse(text).data ?? '0') + step * 100;
  return quantitySchema.safeParse(String(hundredths / 100)).data ?? null;
}

/** "per m²", or "each" */
export function formatPerUnit(unit: string): string {
  const label = formatUnit(unit);
  return label === 'each' ? label : `per ${label}`;
}

/** "3.4 m² × £12.50", "2 hours × £31.00", or "2 × £38.00" for the unit "each" */
export function formatCalculation(line: {
  quantity: string;
  unit: string;
  unitRatePence: number;
}): string {
  const label = formatUnit(line.unit);
  const isPlural = ['item', 'hour'].includes(label) && Number(line.quantity) !== 1;
  const suffix = label === 'each' ? '' : ` ${label}${isPlural ? 's' : ''}`;
  return `${line.quantity}${suffix} × ${formatPence(line.unitRatePence)}`;
}
