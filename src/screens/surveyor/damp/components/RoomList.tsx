import { type ReactElement, useState } from 'react';

import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/StateViews';
import { roomDraftSchema, type RoomValues } from '@/domain/captureForms';
import { describeRoom } from '@/domain/findingSummaries';
import { formatCount } from '@/domain/formatting';
import { filterByParent } from '@/domain/recordParents';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { updateRecord } from '@/services/survey-records/recordWrites';

import { AddRoomDialog } from './AddRoomDialog';
import { RoomRow } from './RoomRow';
import { type Autosave, createAutosave } from '../../records/autosave';
import { AccordionList } from '../../records/components/AccordionList';
import { AutosaveFooter } from '../../records/components/AutosaveFooter';
import { AutosaveGuard } from '../../records/components/AutosaveGuard';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useOpenRow } from '../../records/hooks/useOpenRow';
import { useWaitForRefresh } from '../../records/hooks/useRecordMutation';

export function RoomList({ initialRoomId }: { initialRoomId?: string }): ReactElement {
  const { survey, isReadOnly } = useLoadedSurvey();
  const { storage } = useSurveyorServices();
  const waitForRefresh = useWaitForRefresh();
  const [autosave] = useState<Autosave<RoomValues>>(() =>
    createAutosave(roomDraftSchema, (id, changes) =>
      updateRecord(storage, { entity: 'damp_finding', surveyId: survey.id, id }, changes).then(
        waitForRefresh,
      ),
    ),
  );
  const { openKey, toggleRow } = useOpenRow(initialRoomId, autosave.flushDrafts);
  const [isAdding, setIsAdding] = useState(false);
  const rooms = survey.dampFindings;

  const addButton = <Button label="Add room" icon="plus" onPress={() => setIsAdding(true)} />;
  const footer =
    rooms.length === 0 ? (
      addButton
    ) : (
      <AutosaveFooter autosave={autosave} progress={formatCount(rooms.length, 'room')}>
        {addButton}
      </AutosaveFooter>
    );

  return (
    <SurveyFrame survey={survey} title="Rooms" footer={!isReadOnly && footer}>
      <AccordionList
        data={rooms}
        ListEmptyComponent={
          <EmptyView
            icon="water-outline"
            title="No rooms yet"
            message="Add each room that you inspect, including those with no damp."
          />
        }
        renderItem={({ item: room }) => (
          <RoomRow
            room={room}
            summary={describeRoom(survey, room)}
            hasPhoto={filterByParent(survey.photos, room.id).length > 0}
            autosave={autosave}
            isOpen={room.id === openKey}
            onToggle={toggleRow}
          />
        )}
      />
      {isAdding && <AddRoomDialog onAdded={toggleRow} onClose={() => setIsAdding(false)} />}
      <AutosaveGuard autosave={autosave} />
    </SurveyFrame>
  );
}
