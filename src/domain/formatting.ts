import { format, parseISO } from 'date-fns';

const integerFormat = new Intl.NumberFormat('en-GB');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** 4250 → "£42.50". Integer arithmetic keeps every total exact. */
export function formatPence(pence: number): string {
  const remainder = pence % 100;
  return `£${formatInteger((pence - remainder) / 100)}.${String(remainder).padStart(2, '0')}`;
}

/** (2, "photo") → "2 photos" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const DATE_PATTERNS = {
  date: 'd MMM yyyy',
  dateTime: 'd MMM yyyy, HH:mm',
  dayMonth: 'd MMM',
  dayMonthTime: 'd MMM HH:mm',
  monthYear: 'MMMM yyyy',
  time: 'HH:mm',
  weekday: 'EEEE d MMMM',
};

export function formatDate(isoDate: string, style: keyof typeof DATE_PATTERNS = 'date'): string {
  return format(parseISO(isoDate), DATE_PATTERNS[style]);
}

/** "Flat 1, Rowan Court, Leeds" → addressLine "Flat 1, Rowan Court", locality "Leeds" */
export function splitAddress(address: string): { addressLine: string; locality: string } {
  const parts = address.split(',').map((part) => part.trim());
  const startsWithUnitNumber = /^([a-z]+ )?\d+[a-z]?,/i.test(address);
  const partCount = startsWithUnitNumber ? 2 : 1;
  return {
    addressLine: parts.slice(0, partCount).join(', '),
    locality: parts.slice(partCount).join(', '),
  };
}
