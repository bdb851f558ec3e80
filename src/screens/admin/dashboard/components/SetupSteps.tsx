import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SetupProgress } from '@/api';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import { space } from '@/theme/tokens';

interface SetupStepsProps {
  setup: SetupProgress;
  onNewSurvey: () => void;
}

export function SetupSteps({ setup, onNewSurvey }: SetupStepsProps): ReactElement {
  const navigation = useAdminNavigation();
  const steps: (ListRowProps & { title: string; isDone: boolean })[] = [
    {
      title: 'Add your properties',
      subtitle: 'Import your stock list from a spreadsheet, or add one property to start.',
      icon: 'home-city',
      isDone: setup.hasProperty,
      onPress: () => navigation.navigate('PropertyList'),
    },
    {
      title: 'Activate a schedule of rates',
      subtitle: 'Upload your licensed rates, so that repairs are priced on site.',
      icon: 'cash-multiple',
      isDone: setup.hasActiveRateSet,
      onPress: () => navigation.navigate('RateSetList'),
    },
    {
      title: 'Invite a surveyor',
      subtitle: 'They sign in to the phone app with their email address.',
      icon: 'account-plus',
      isDone: setup.hasSurveyor,
      onPress: () => navigation.navigate('UserList'),
    },
    {
      title: 'Assign the first survey',
      subtitle: 'Once it is on their phone, they can do it with no signal.',
      icon: 'clipboard-plus',
      isDone: setup.hasSurvey,
      onPress: onNewSurvey,
    },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Card
      title="Set up Gable"
      trailing={`${doneCount} of ${steps.length} done`}
      isFlush
      style={styles.card}
    >
      <Stack style={styles.introduction}>
        <ProgressBar label="Set-up" value={doneCount} max={steps.length} tone="success" />
        <Text tone="neutral">Your portfolio figures appear here once there is a survey.</Text>
      </Stack>
      {steps.map(({ isDone, icon, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          {...rowProps}
          icon={isDone ? 'check-circle' : icon}
          iconTone={isDone ? 'success' : 'primary'}
          trailing={isDone && <Badge label="Done" tone="success" />}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  introduction: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
