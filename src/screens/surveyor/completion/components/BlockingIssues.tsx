import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReferenceData } from '@/api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { LiveText } from '@/components/ui/LiveText';
import { Row } from '@/components/ui/Stack';
import { type CompletionIssue, describeCompletionIssue } from '@/domain/completion';
import { formatCount } from '@/domain/formatting';
import { DAMP_SEVERITY_LABELS } from '@/domain/labels';
import { buildIssueTarget } from '@/screens/surveyor/overview/captureTargets';
import { space, tones } from '@/theme/tokens';

const FIX_ACTIONS: Record<CompletionIssue['kind'], { label: string; icon: IconName }> = {
  ungraded_element: { label: 'Continue grading', icon: 'clipboard-edit-outline' },
  missing_photo: { label: 'Add the missing photo', icon: 'camera-plus' },
  no_rooms: { label: 'Add a room', icon: 'floor-plan' },
  no_repairs: { label: 'Add a repair', icon: 'wrench-outline' },
};

interface BlockingIssuesProps {
  surveyId: string;
  issues: CompletionIssue[];
  referenceData: ReferenceData;
}

export function BlockingIssues({
  surveyId,
  issues,
  referenceData,
}: BlockingIssuesProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <Row role="alert" gap="md" style={styles.header}>
        <Icon name="alert-circle" color={tones.error.main} />
        <LiveText variant="label" tone="error" style={styles.title}>
          {`${formatCount(issues.length, 'thing')} to fix first`}
        </LiveText>
      </Row>
      {issues.map((issue, index) => (
        <ListRow
          key={index}
          icon={FIX_ACTIONS[issue.kind].icon}
          title={describeCompletionIssue(issue, referenceData)}
          subtitle={
            issue.kind === 'missing_photo' &&
            `${DAMP_SEVERITY_LABELS[issue.severity]} damp must have one.`
          }
          onPress={() => navigation.dispatch(buildIssueTarget(surveyId, issue))}
        />
      ))}
    </Card>
  );
}

export function FixIssueButton({
  surveyId,
  issue,
}: {
  surveyId: string;
  issue: CompletionIssue;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      {...FIX_ACTIONS[issue.kind]}
      onPress={() => navigation.dispatch(buildIssueTarget(surveyId, issue))}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, backgroundColor: tones.error.tint },
  title: { flex: 1 },
});
