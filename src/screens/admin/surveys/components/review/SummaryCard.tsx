import type { ReactElement } from 'react';

import type { SurveyDetail } from '@/api';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Link } from '@/components/ui/Link';
import { Stack } from '@/components/ui/Stack';
import { formatDate, formatPence } from '@/domain/formatting';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { ExportReportButton } from '@/screens/admin/exports/components/ExportReportButton';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';

import { SurveyChangeActions } from './SurveyChangeActions';
import { useReview } from '../../hooks/useReview';
import { countMissingPhotos } from '../../surveyStates';

function PhotoCountBadge({ survey }: { survey: SurveyDetail }): ReactElement {
  const missingCount = countMissingPhotos(survey);
  return (
    <Badge
      label={`${survey.photos.length - missingCount} of ${survey.photos.length} received`}
      tone={missingCount === 0 ? 'success' : 'warning'}
      icon={missingCount === 0 ? 'check-circle' : 'cloud-upload'}
    />
  );
}

export function SummaryCard(): ReactElement {
  const navigation = useAdminNavigation();
  const { survey, surveyor, formerSurveyors } = useReview();
  const { isPhone } = useBreakpoints();
  const details = {
    Surveyor: surveyor.displayName,
    Previously: formerSurveyors.map(({ displayName }) => displayName).join(', '),
    Due: survey.dueDate && formatDate(survey.dueDate),
    Started: survey.startedAt && formatDate(survey.startedAt, 'dateTime'),
    Completed: survey.completedAt && formatDate(survey.completedAt, 'dateTime'),
    'Repair total': survey.repairLines.length > 0 && formatPence(survey.repairTotalPence),
    Instructions: survey.instructions,
  };

  return (
    <Card
      title="Survey"
      trailing={
        <Link
          label="Open property"
          onPress={() => navigation.navigate('PropertyDetail', { propertyId: survey.propertyId })}
        />
      }
    >
      <Stack gap="sm">
        {Object.entries(details)
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <DetailRow key={label} label={label}>
              {value}
            </DetailRow>
          ))}
        {survey.photos.length > 0 && (
          <DetailRow label="Photos">
            <PhotoCountBadge survey={survey} />
          </DetailRow>
        )}
      </Stack>
      {isPhone && (
        <ExportReportButton surveyId={survey.id} propertyReference={survey.property.reference} />
      )}
      {survey.status !== 'approved' && survey.cancelledAt === null && (
        <SurveyChangeActions survey={survey} />
      )}
    </Card>
  );
}
