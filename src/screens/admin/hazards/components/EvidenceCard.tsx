import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HazardCaseDetail, PhotoRecord } from '@/api';
import { RemotePhotoStrip } from '@/components/photos/RemotePhotoStrip';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SeverityBadge, UrgencyBadge } from '@/components/ui/DomainBadges';
import { ListRow } from '@/components/ui/ListRow';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate, joinDetails } from '@/domain/formatting';
import { DAMP_CAUSE_LABELS, HAZARD_LIKELIHOOD_LABELS } from '@/domain/labels';
import { space } from '@/theme/tokens';

interface FindingRowProps {
  title: string;
  badge: ReactNode;
  details: string;
  notes: string;
  record: { recordedAt: string; deleted: boolean };
  photos: PhotoRecord[];
}

function FindingRow({
  title,
  badge,
  details,
  notes,
  record,
  photos,
}: FindingRowProps): ReactElement {
  return (
    <ListRow
      title={
        <Row wrap>
          <Text variant="label">{title}</Text>
          {record.deleted ? <Badge label="Deleted" /> : badge}
        </Row>
      }
      subtitle={
        <Stack gap="sm" style={styles.details}>
          <Text tone="neutral">
            {joinDetails(details, `Recorded ${formatDate(record.recordedAt, 'dateTime')}`)}
          </Text>
          {notes !== '' && <Text selectable>{notes}</Text>}
          <RemotePhotoStrip photos={photos} subject={title} size="large" />
        </Stack>
      }
    />
  );
}

export function EvidenceCard({ hazardCase }: { hazardCase: HazardCaseDetail }): ReactElement {
  const { hazard, hazardLocation, dampFindings, photos } = hazardCase;

  return (
    <Card title="Evidence" trailing={formatCount(photos.length, 'photo')} isFlush>
      {hazard && (
        <FindingRow
          title={hazardCase.title}
          badge={<UrgencyBadge urgency={hazard.urgency} />}
          details={joinDetails(
            hazardLocation,
            `${HAZARD_LIKELIHOOD_LABELS[hazard.likelihood]} likelihood`,
          )}
          notes={hazard.description}
          record={hazard}
          photos={photos}
        />
      )}
      {dampFindings.map((finding) => (
        <FindingRow
          key={finding.id}
          title={finding.room}
          badge={<SeverityBadge severity={finding.severity} />}
          details={joinDetails(
            `Suspected cause: ${DAMP_CAUSE_LABELS[finding.cause].toLowerCase()}`,
            finding.areaM2 !== null && `${finding.areaM2} m²`,
            finding.humidityPct !== null && `${finding.humidityPct}% humidity`,
          )}
          notes={finding.notes}
          record={finding}
          photos={photos.filter(({ parentId }) => parentId === finding.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: space.sm },
});
