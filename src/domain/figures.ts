import { formatInteger } from './formatting';
import { parseHundredths } from './pricing';

const COMPACT_UNITS = [
  { size: 1e9, suffix: 'bn' },
  { size: 1e6, suffix: 'm' },
  { size: 1e3, suffix: 'k' },
];

// A comma before three digits separates thousands. Before one or two, it is a decimal comma.
const POUNDS_PATTERN = /^£?(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:[.,](\d{1,2}))?$/;

/** 1234567 → "1.23m" */
export function formatCompactNumber(value: number): string {
  const roundedValue = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => roundedValue >= size);
  return unit ? `${roundedValue / unit.size}${unit.suffix}` : String(roundedValue);
}

export function formatCompactPounds(pence: number): string {
  return `£${formatCompactNumber(Math.round(pence / 100))}`;
}

export function formatWholePounds(pence: number): string {
  return `£${formatInteger(Math.round(pence / 100))}`;
}

/** Gives 0% only when `part` is 0, and 100% only when `part` equals `whole`. */
export function formatPercent(part: number, whole: number): string {
  const percent = whole === 0 ? 0 : Math.round((part * 100) / whole);
  if (percent === 0 && part > 0) {
    return '<1%';
  }
  return percent === 100 && part < whole ? '>99%' : `${percent}%`;
}

/** "5,600.50" → 560050. Returns null when `text` is not an amount in pounds. */
export function parsePounds(text: string): number | null {
  const [, pounds, pence = ''] = POUNDS_PATTERN.exec(text.trim()) ?? [];
  return pounds === undefined ? null : parseHundredths(`${pounds.replaceAll(',', '')}.${pence}`);
}
