import type { ReactElement } from 'react';

import { FormTextField, FormTileSelector } from '@/components/forms/FormFields';
import { buildOptions } from '@/components/forms/options';
import { useZodForm } from '@/components/forms/useZodForm';
import { Notice } from '@/components/ui/Notice';
import { noAccessFormSchema } from '@/domain/captureForms';
import { formatDate } from '@/domain/formatting';
import { NO_ACCESS_REASON_LABELS } from '@/domain/labels';
import { saveRecord } from '@/services/survey-records/recordWrites';

import { RecordEditor } from '../../records/components/RecordEditor';
import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

const REASON_OPTIONS = buildOptions(NO_ACCESS_REASON_LABELS);

export function NoAccessEditor({ visitId }: { visitId?: string }): ReactElement {
  const { isReadOnly } = useLoadedSurvey();
  const { reference, record, restoredDraft } = useEditedRecord('no_access_visit', visitId);
  const form = useZodForm(
    noAccessFormSchema,
    restoredDraft?.values ?? record ?? { reason: undefined, notes: '' },
  );
  const fieldProps = { control: form.control, disabled: isReadOnly };
  const visitTime = record && formatDate(record.recordedAt, 'dateTime');

  return (
    <RecordEditor
      reference={reference}
      record={record}
      restoredDraft={restoredDraft}
      title={record ? 'No-access visit' : 'No access'}
      subject={visitTime && `the visit of ${visitTime}`}
      form={form}
      onSave={(storage, values) => saveRecord(storage, reference, values)}
    >
      {visitTime !== undefined && <Notice icon="clock-outline">Visited {visitTime}</Notice>}
      {!record && !isReadOnly && (
        <Notice>Record why you could not get in. The survey stays on your list.</Notice>
      )}
      <FormTileSelector {...fieldProps} name="reason" label="Reason" options={REASON_OPTIONS} />
      <FormTextField {...fieldProps} name="notes" label="Notes" multiline />
    </RecordEditor>
  );
}
