import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatDate, joinDetails } from '@/domain/formatting';
import { getReadOnlyReason, type LocalSurveySummary } from '@/domain/localSurvey';
import { useCurrentTime } from '@/hooks/useCurrentTime';

function getGreeting(hour: number): string {
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function Greeting({ surveys }: { surveys: LocalSurveySummary[] }): ReactElement {
  const currentTime = useCurrentTime();
  const remainingDayCounts = surveys
    .filter((survey) => getReadOnlyReason(survey) === null)
    .flatMap(({ dueDate }) =>
      dueDate ? differenceInCalendarDays(parseISO(dueDate), currentTime) : [],
    );
  const dueTodayCount = remainingDayCounts.filter((dayCount) => dayCount === 0).length;
  const overdueCount = remainingDayCounts.filter((dayCount) => dayCount < 0).length;

  return (
    <View>
      <Text variant="title">{getGreeting(currentTime.getHours())}</Text>
      <Text tone="neutral">
        {joinDetails(
          formatDate(currentTime.toISOString(), 'weekday'),
          dueTodayCount > 0 && `${dueTodayCount} due today`,
          overdueCount > 0 && `${overdueCount} overdue`,
        )}
      </Text>
    </View>
  );
}
