import { isValid, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { formatIsoDate } from './dateText';

const LOCALE = 'en-GB';

registerTranslation(LOCALE, enGB);

export interface MonthCalendarProps {
  /** The calendar opens on today unless this is an ISO date. */
  value: string;
  onSelect: (isoDate: string) => void;
}

export function MonthCalendar({ value, onSelect }: MonthCalendarProps): ReactElement {
  const parsedDate = parseISO(value);
  const isIsoDate = isValid(parsedDate) && formatIsoDate(parsedDate) === value;
  return (
    <Calendar
      locale={LOCALE}
      mode="single"
      startWeekOnMonday
      date={isIsoDate ? parsedDate : undefined}
      onChange={({ date }) => date && onSelect(formatIsoDate(date))}
    />
  );
}
