import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LoadedSurvey } from '@/components/sync/SurveyLoader';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isElementAssessed } from '@/domain/completion';

import { type ChecklistSection, listChecklistSections } from '../checklistSections';

function isSectionComplete({ completedCount, totalCount }: ChecklistSection): boolean {
  return completedCount >= (totalCount ?? 1);
}

function getStatusIcon(section: ChecklistSection): Pick<ListRowProps, 'icon' | 'iconTone'> {
  if (isSectionComplete(section)) {
    return { icon: 'check-circle', iconTone: 'success' };
  }
  return section.completedCount > 0
    ? { icon: 'circle-slice-4', iconTone: 'warning' }
    : { icon: 'circle-outline' };
}

function formatProgress({ completedCount, totalCount }: ChecklistSection): string {
  if (totalCount !== null) {
    return `${completedCount} of ${totalCount}`;
  }
  return completedCount === 0 ? 'None yet' : `${completedCount} recorded`;
}

export function Checklist({
  survey,
  referenceData,
}: Omit<LoadedSurvey, 'isReadOnly'>): ReactElement {
  const navigation = useNavigation();
  const sections = listChecklistSections(survey, referenceData);
  const progress =
    survey.type === 'stock_condition'
      ? {
          value: survey.elementFindings.filter(isElementAssessed).length,
          max: survey.elementKeys.length,
        }
      : { value: sections.filter(isSectionComplete).length, max: sections.length };

  return (
    <>
      <Row gap="md">
        <SectionHeading title="Checklist" />
        <Stack flex={1}>
          <ProgressBar label="Checklist progress" {...progress} />
        </Stack>
        <Text tone="neutral">{`${progress.value} of ${progress.max}`}</Text>
      </Row>
      <Card isFlush>
        {sections.map((section) => (
          <ListRow
            key={section.title}
            {...getStatusIcon(section)}
            title={section.title}
            trailing={formatProgress(section)}
            onPress={() => navigation.dispatch(section.target)}
          />
        ))}
      </Card>
    </>
  );
}
