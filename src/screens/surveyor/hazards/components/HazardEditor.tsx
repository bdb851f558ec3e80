import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSelectField, FormTextField, FormTileSelector } from '@/components/forms/FormFields';
import { buildOptions } from '@/components/forms/options';
import { useZodForm } from '@/components/forms/useZodForm';
import { Badge } from '@/components/ui/Badge';
import { hazardFormSchema } from '@/domain/captureForms';
import { getHazardLabel, HAZARD_LIKELIHOOD_LABELS, HAZARD_URGENCY_LABELS } from '@/domain/labels';
import type { SurveyorStackParams } from '@/screens/routes';
import { saveRecord } from '@/services/survey-records/recordWrites';
import { URGENCY_TONES } from '@/theme/appearance';

import { EmergencyNotice } from '../../records/components/EmergencyNotice';
import { RecordEditor } from '../../records/components/RecordEditor';
import { ensureParentFinding, findParentLabel } from '../../records/findingParents';
import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { buildToneOptions } from '../../records/toneOptions';

const LIKELIHOOD_OPTIONS = buildOptions(HAZARD_LIKELIHOOD_LABELS);
const URGENCY_OPTIONS = buildToneOptions(HAZARD_URGENCY_LABELS, URGENCY_TONES);

const URGENCY_HINTS = {
  emergency: undefined,
  significant: 'Opens a case for the office as soon as it syncs.',
  monitor: 'Goes in the survey report. No case is opened.',
};

export function HazardEditor({
  hazardId,
  category,
  parentType,
  parentId,
}: SurveyorStackParams['HazardEditor']): ReactElement {
  const { survey, referenceData, isReadOnly } = useLoadedSurvey();
  const { reference, record, restoredDraft } = useEditedRecord('hazard', hazardId);
  const form = useZodForm(
    hazardFormSchema,
    restoredDraft?.values ??
      record ?? { category, likelihood: undefined, urgency: undefined, description: '' },
  );
  const urgency = useWatch({ control: form.control, name: 'urgency' });
  const fieldProps = { control: form.control, disabled: isReadOnly };
  const parentLabel = findParentLabel(survey, referenceData, parentId);
  const categoryOptions = referenceData.hazardCategories
    .map(({ key, label }) => ({ value: key, label }))
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <RecordEditor
      reference={reference}
      record={record}
      restoredDraft={restoredDraft}
      title={record ? 'Hazard' : 'Add hazard'}
      subject={record && `the hazard “${getHazardLabel(referenceData, record.category)}”`}
      form={form}
      draftFields={{ parentType, parentId }}
      onSave={async (storage, values) => {
        await ensureParentFinding(storage, survey, parentId);
        await saveRecord(storage, reference, {
          ...(record ?? { parentType: parentType ?? 'survey', parentId: parentId ?? null }),
          ...values,
        });
      }}
    >
      {parentLabel !== undefined && (
        <Badge label={parentLabel} tone="primary" icon="link-variant" />
      )}
      <FormSelectField {...fieldProps} name="category" label="Category" options={categoryOptions} />
      <FormTileSelector
        {...fieldProps}
        name="likelihood"
        label="Likelihood"
        options={LIKELIHOOD_OPTIONS}
      />
      <FormTileSelector
        {...fieldProps}
        name="urgency"
        label="Urgency"
        options={URGENCY_OPTIONS}
        hint={isReadOnly ? undefined : URGENCY_HINTS[urgency]}
      />
      {urgency === 'emergency' && !isReadOnly && <EmergencyNotice />}
      <FormTextField {...fieldProps} name="description" label="Description" multiline />
    </RecordEditor>
  );
}
