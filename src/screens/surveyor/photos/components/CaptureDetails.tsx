import { type ReactElement, useEffect, useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { formatDate } from '@/domain/formatting';

import type { CapturedImage } from '../capturedImage';

const LOCATION_BADGES = {
  pending: { label: 'Finding location', icon: 'crosshairs-gps' },
  found: { label: 'Location found', icon: 'map-marker', tone: 'success' },
  unavailable: { label: 'Saves without location', icon: 'map-marker-off' },
} as const;

export function CaptureDetails({
  takenAt,
  captureSource,
  coordinates,
}: CapturedImage): ReactElement {
  const [locationState, setLocationState] = useState<keyof typeof LOCATION_BADGES>('pending');
  useEffect(() => {
    void coordinates?.then((position) => setLocationState(position ? 'found' : 'unavailable'));
  }, [coordinates]);
  const isFromLibrary = captureSource === 'library';

  return (
    <Row wrap>
      <Badge
        label={formatDate(takenAt.toISOString(), isFromLibrary ? 'dateTime' : 'time')}
        icon="clock-outline"
      />
      {isFromLibrary ? (
        <Badge label="From the photo library" icon="image-multiple" />
      ) : (
        <Badge {...LOCATION_BADGES[locationState]} />
      )}
    </Row>
  );
}
