import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { SeverityBadge } from '@/components/ui/DomainBadges';
import { isPhotoRequired } from '@/domain/completion';

import { RoomForm, type RoomFormProps } from './RoomForm';
import { AccordionRow } from '../../records/components/AccordionRow';
import { useDraftWarning } from '../../records/hooks/useAutosaveForm';

interface RoomRowProps extends RoomFormProps {
  summary: string;
  isOpen: boolean;
  onToggle: (roomId: string) => void;
}

export const RoomRow = memo(function RoomRow({
  summary,
  isOpen,
  onToggle,
  ...formProps
}: RoomRowProps) {
  const { room, hasPhoto, autosave } = formProps;
  const draftWarning = useDraftWarning(autosave, room.id);
  const isPhotoMissing = isPhotoRequired(room.severity) && !hasPhoto;
  return (
    <Card isFlush>
      <AccordionRow
        title={room.room}
        // The summary grows with each field, which would move the open form while it is filled in.
        summary={isOpen ? '' : summary}
        warning={draftWarning ?? (isPhotoMissing ? 'Needs a photo' : undefined)}
        badge={<SeverityBadge severity={room.severity} />}
        isOpen={isOpen}
        onToggle={() => onToggle(room.id)}
      >
        <RoomForm {...formProps} />
      </AccordionRow>
    </Card>
  );
});
