import { lazy, type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyView } from '@/components/ui/StateViews';
import { space, tones } from '@/theme/tokens';

import type { MonthCalendarProps } from './MonthCalendar';

// Keeps react-native-paper-dates and its translations out of the dashboard's first download.
const MonthCalendar = lazy(async () => ({
  default: (await import('./MonthCalendar')).MonthCalendar,
}));

interface CalendarDialogProps extends MonthCalendarProps {
  title: string;
  onClose: () => void;
}

export function CalendarDialog({
  title,
  onClose,
  ...calendarProps
}: CalendarDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      maxWidth={400}
      onClose={onClose}
      actions={<Button label="Cancel" variant="text" onPress={onClose} />}
    >
      <View style={styles.calendar}>
        <ErrorBoundary
          fallback={
            <EmptyView
              icon="calendar-alert"
              tone="warning"
              title="The calendar could not be loaded"
              message="Type the date instead."
            />
          }
        >
          <Suspense
            fallback={
              <ActivityIndicator aria-label="Loading" size="large" color={tones.primary.main} />
            }
          >
            <MonthCalendar {...calendarProps} />
          </Suspense>
        </ErrorBoundary>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 420, justifyContent: 'center', marginHorizontal: -space.lg },
});
