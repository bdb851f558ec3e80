import {
  addDays,
  addMonths,
  format,
  isSameMonth,
  isToday,
  isValid,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, tones, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { formatIsoDate } from './dateText';

const WEEKDAY_COUNT = 7;
// The most that a month spans. A constant height keeps the arrows under the pointer.
const WEEK_COUNT = 6;

interface MonthCalendarProps {
  /** The calendar opens on today unless this is an ISO date. */
  value: string;
  onSelect: (isoDate: string) => void;
}

function getInitialMonth(value: string): Date {
  const date = parseISO(value);
  return startOfMonth(isValid(date) && formatIsoDate(date) === value ? date : new Date());
}

function DayButton({ day, value, onSelect }: MonthCalendarProps & { day: Date }): ReactElement {
  const isoDate = formatIsoDate(day);
  const isSelected = isoDate === value;
  return (
    <Pressable
      aria-label={`${format(day, 'EEEE d MMMM yyyy')}${isSelected ? ', selected' : ''}`}
      onPress={() => onSelect(isoDate)}
      style={[styles.cell, isToday(day) && styles.today, isSelected && styles.selected]}
    >
      <Text variant="bodyLarge" tone={isSelected ? 'inverse' : undefined}>
        {day.getDate()}
      </Text>
    </Pressable>
  );
}

/** react-native-paper-dates is unsuitable: its days have no labels, and its hidden years take focus. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const [month, setMonth] = useState(() => getInitialMonth(props.value));
  const days = Array.from({ length: WEEK_COUNT * WEEKDAY_COUNT }, (_, index) =>
    addDays(startOfISOWeek(month), index),
  );
  const shiftMonth = (monthCount: number) => setMonth(addMonths(month, monthCount));

  return (
    <View>
      <Row gap="none">
        <IconButton icon="chevron-left" label="Previous month" onPress={() => shiftMonth(-1)} />
        <Text variant="label" align="center" aria-live="polite" style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => shiftMonth(1)} />
      </Row>
      <Row wrap gap="none" justify="center">
        {days.slice(0, WEEKDAY_COUNT).map((day) => (
          <View key={day.getDay()} aria-hidden style={styles.cell}>
            <Text variant="overline" tone="neutral">
              {format(day, 'EEEEEE')}
            </Text>
          </View>
        ))}
        {days.map((day) =>
          isSameMonth(day, month) ? (
            <DayButton key={day.getTime()} {...props} day={day} />
          ) : (
            <View key={day.getTime()} style={styles.cell} />
          ),
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  cell: {
    width: '14%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { borderWidth: 1, borderColor: tones.primary.main },
  selected: { backgroundColor: tones.primary.main },
});
