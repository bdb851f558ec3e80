import { zImportRateSetBody } from '@/api/zod.gen';

const LARGE_CHANGE_PERCENT = 25;

/** Returns the API's form of a typed percentage such as "−7,5%", or null if it is invalid. */
export function parseAdjustmentPercent(text: string): string | null {
  const normalizedText = text.trim().replace(/ ?%$/, '').replace(/[−–]/, '-').replace(',', '.');
  return zImportRateSetBody.shape.adjustmentPercent.safeParse(normalizedText || '0').data ?? null;
}

export function describeRateChange(
  currentPence: number,
  newPence: number,
): { label: string; isLarge: boolean } {
  if (newPence === currentPence) {
    return { label: 'None', isLarge: false };
  }
  if (currentPence === 0) {
    return { label: 'Was free', isLarge: true };
  }
  const percent = (Math.abs(newPence - currentPence) * 100) / currentPence;
  const roundedPercent = Number(percent < 0.1 ? percent.toPrecision(1) : percent.toFixed(1));
  return {
    label: `${newPence > currentPence ? '+' : '−'}${roundedPercent}%`,
    isLarge: percent >= LARGE_CHANGE_PERCENT,
  };
}
