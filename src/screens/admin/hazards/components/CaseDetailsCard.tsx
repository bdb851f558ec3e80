import type { ReactElement } from 'react';

import type { HazardCaseDetail } from '@/api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StatusBadge } from '@/components/ui/DomainBadges';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate, joinDetails } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';

export function CaseDetailsCard({ hazardCase }: { hazardCase: HazardCaseDetail }): ReactElement {
  const navigation = useAdminNavigation();
  const { property, surveyId } = hazardCase;

  return (
    <Card title="Case">
      <DetailRow label="Property">
        {joinDetails(property.address, property.deleted && 'Deleted')}
      </DetailRow>
      {property.accessNotes !== '' && <DetailRow label="Access">{property.accessNotes}</DetailRow>}
      <DetailRow label="Surveyor">{hazardCase.surveyorNames.join(' and ')}</DetailRow>
      <DetailRow label="Found">{formatDate(hazardCase.foundAt, 'dateTime')}</DetailRow>
      <DetailRow label="Received">{formatDate(hazardCase.openedAt, 'dateTime')}</DetailRow>
      <DetailRow label="Survey">
        <Row wrap>
          <Text weight="medium">{SURVEY_TYPE_LABELS[hazardCase.surveyType]}</Text>
          <StatusBadge
            status={hazardCase.surveyStatus}
            isCancelled={hazardCase.isSurveyCancelled}
          />
        </Row>
      </DetailRow>
      <Row wrap>
        <Button
          label="Open survey"
          variant="outlined"
          onPress={() => navigation.navigate('SurveyReview', { surveyId })}
        />
        <Button
          label="Open property"
          variant="outlined"
          onPress={() => navigation.navigate('PropertyDetail', { propertyId: property.id })}
        />
      </Row>
    </Card>
  );
}
