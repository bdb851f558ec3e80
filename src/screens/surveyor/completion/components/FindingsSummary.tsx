import type { ReactElement } from 'react';

import type { LoadedSurvey } from '@/components/sync/SurveyLoader';
import { Card } from '@/components/ui/Card';
import { GradeBadge, SeverityBadge, UrgencyBadge } from '@/components/ui/DomainBadges';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { isElementAssessed } from '@/domain/completion';
import { describeRoom } from '@/domain/findingSummaries';
import { formatCount } from '@/domain/formatting';
import { getElementLabel, getHazardLabel, GRADES, HAZARD_LIKELIHOOD_LABELS } from '@/domain/labels';

function SummarySection({
  title,
  children,
}: {
  title: string;
  children: ReactElement[];
}): ReactElement | null {
  if (children.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <Card isFlush>{children}</Card>
    </>
  );
}

export function FindingsSummary({
  survey,
  referenceData,
}: Omit<LoadedSurvey, 'isReadOnly'>): ReactElement {
  const assessedFindings = survey.elementFindings.filter(isElementAssessed);
  const gradeGroups = [null, ...GRADES]
    .reverse()
    .map((grade) => ({
      grade,
      labels: assessedFindings
        .filter((finding) => finding.grade === grade)
        .map(({ element }) => getElementLabel(referenceData, element)),
    }))
    .filter(({ labels }) => labels.length > 0);

  return (
    <>
      <SummarySection title="Condition">
        {gradeGroups.map(({ grade, labels }) => (
          <ListRow
            key={String(grade)}
            title={formatCount(labels.length, 'element')}
            subtitle={labels.join(', ')}
            trailing={<GradeBadge grade={grade} notPresent={grade === null} />}
          />
        ))}
      </SummarySection>
      <SummarySection title="Rooms">
        {survey.dampFindings.map((room) => (
          <ListRow
            key={room.id}
            title={room.room}
            subtitle={describeRoom(survey, room)}

            trailing={<SeverityBadge severity={room.severity} />}
          />
        ))}
      </SummarySection>
      <SummarySection title="Hazards">
        {survey.hazards.map(({ id, category, likelihood, urgency }) => (
          <ListRow
            key={id}
            title={getHazardLabel(referenceData, category)}
            subtitle={`${HAZARD_LIKELIHOOD_LABELS[likelihood]} likelihood`}
            trailing={<UrgencyBadge urgency={urgency} />}
          />
        ))}
      </SummarySection>
    </>
  );
}
