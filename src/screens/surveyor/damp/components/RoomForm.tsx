import type { ReactElement } from 'react';

import type { DampFindingRecord } from '@/api';
import { buildOptions } from '@/components/forms/options';
import { SelectField } from '@/components/forms/SelectField';
import { TileSelector } from '@/components/forms/TileSelector';
import { EqualColumns } from '@/components/ui/EqualColumns';
import type { RoomValues } from '@/domain/captureForms';
import { isPhotoRequired } from '@/domain/completion';
import { DAMP_CAUSE_LABELS, DAMP_SEVERITY_LABELS } from '@/domain/labels';
import { useSnackbar } from '@/hooks/useSnackbar';

import { PhotoField } from '../../photos/components/PhotoField';
import type { Autosave } from '../../records/autosave';
import { AutosaveNumberField, AutosaveTextField } from '../../records/components/AutosaveFields';
import { DeleteRecordButton } from '../../records/components/DeleteRecordButton';
import { LinkedRecords } from '../../records/components/LinkedRecords';
import { useAutosaveForm } from '../../records/hooks/useAutosaveForm';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { SEVERITY_OPTIONS } from '../severityOptions';

const CAUSE_OPTIONS = buildOptions(DAMP_CAUSE_LABELS);

export interface RoomFormProps {
  room: DampFindingRecord;
  hasPhoto: boolean;
  autosave: Autosave<RoomValues>;
}

export function RoomForm({ room, hasPhoto, autosave }: RoomFormProps): ReactElement {
  const { isReadOnly } = useLoadedSurvey();
  const { showMessage } = useSnackbar();
  const form = useAutosaveForm(autosave, room.id, {
    ...room,
    areaM2: room.areaM2 ?? '',
    humidityPct: String(room.humidityPct ?? ''),
  });
  const { severity, cause } = form.values;
  const hasDamp = severity !== 'none';

  return (
    <>
      <TileSelector
        label="Severity"
        options={SEVERITY_OPTIONS}
        value={severity}
        disabled={isReadOnly}
        onChange={(value) =>
          form.saveEdit({ severity: value, cause: value === 'none' ? 'unknown' : cause })
        }
      />
      <PhotoField
        parentType="damp"
        parentId={room.id}
        subject={room.room}
        error={
          isPhotoRequired(severity) && !hasPhoto
            ? `${DAMP_SEVERITY_LABELS[severity]} damp must have a photo.`
            : undefined
        }
      />
      <EqualColumns>
        <AutosaveNumberField
          form={form}
          name="areaM2"
          label="Affected area"
          suffix="m²"
          allowsDecimal
        />
        <AutosaveNumberField form={form} name="humidityPct" label="Humidity" suffix="%" />
      </EqualColumns>
      {hasDamp && (
        <SelectField
          label="Suspected cause"
          options={CAUSE_OPTIONS}
          value={cause}
          disabled={isReadOnly}
          onChange={(value) => form.saveEdit({ cause: value })}
        />
      )}
      <AutosaveTextField form={form} name="notes" label="Notes" multiline />
      <LinkedRecords
        parentType="damp"
        parentId={room.id}
        hazardCategory={hasDamp ? 'damp_and_mould_growth' : undefined}
      />
      <AutosaveTextField form={form} name="room" label="Room name" />
      <DeleteRecordButton
        label="Delete room"
        entity="damp_finding"
        record={room}
        subject={room.room}
        onDeleted={() => {
          form.discardEdits();
          showMessage(`${room.room} deleted`);
        }}
      />
    </>
  );
}
