import { isValid, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { space } from '@/theme/tokens';

import { formatIsoDate } from './dateText';

const LOCALE = 'en-GB';

registerTranslation(LOCALE, enGB);

interface CalendarDialogProps {
  title: string;
  /** The calendar opens on today unless this is an ISO date. */
  value: string;
  onSelect: (isoDate: string) => void;
  onClose: () => void;
}

export function CalendarDialog({
  title,
  value,
  onSelect,
  onClose,
}: CalendarDialogProps): ReactElement {
  const parsedDate = parseISO(value);
  const isIsoDate = isValid(parsedDate) && formatIsoDate(parsedDate) === value;
  return (
    <Dialog
      title={title}
      maxWidth={400}
      onClose={onClose}
      actions={<Button label="Cancel" variant="text" onPress={onClose} />}
    >
      <View style={styles.calendar}>
        <Calendar
          locale={LOCALE}
          mode="single"
          startWeekOnMonday
          date={isIsoDate ? parsedDate : undefined}
          onChange={({ date }) => date && onSelect(formatIsoDate(date))}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ calendar: { height: 420, marginHorizontal: -space.lg } });
