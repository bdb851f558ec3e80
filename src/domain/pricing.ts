interface PricedQuantity {
  unitRatePence: number;
  quantity: string;
}

/** "3.4" → 340. `decimalText` has at most two decimal places. */
export function parseHundredths(decimalText: string): number {
  const [integerDigits, fractionDigits = ''] = decimalText.split('.');
  return Number(integerDigits) * 100 + Number(fractionDigits.padEnd(2, '0'));
}

/** Rounds a half penny up. Every intermediate value is an integer below 2^53, so it is exact. */
export function calculateLineTotal({ unitRatePence, quantity }: PricedQuantity): number {
  const hundredthsOfPenny = unitRatePence * parseHundredths(quantity) + 50;
  return (hundredthsOfPenny - (hundredthsOfPenny % 100)) / 100;
}

export function sumLineTotals(lines: { lineTotalPence: number }[]): number {
  return lines.reduce((total, line) => total + line.lineTotalPence, 0);
}
