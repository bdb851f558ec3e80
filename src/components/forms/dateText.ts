import { format, isValid, parse } from 'date-fns';

const ISO_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const SEPARATED_PATTERN = /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4})$/;
const DIGITS_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "3/2/2027" → "2027-02-03". Blank text gives null; invalid text is returned for validation. */
export function parseDateText(text: string): string | null {
  const trimmedText = text.trim();
  const match = SEPARATED_PATTERN.exec(trimmedText) ?? DIGITS_PATTERN.exec(trimmedText);
  const date = match && parse(match.slice(1).join('/'), 'd/M/yyyy', new Date());
  return date && isValid(date) ? formatIsoDate(date) : trimmedText || null;
}

/** "2027-02-03" → "03/02/2027". Other text is unchanged. */
export function formatDateText(value: string): string {
  return value.replace(ISO_PATTERN, '$3/$2/$1');
}
