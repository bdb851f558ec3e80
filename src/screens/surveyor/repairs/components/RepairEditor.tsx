import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useZodForm } from '@/components/forms/useZodForm';
import { repairFormSchema } from '@/domain/captureForms';
import { type CopiedRate, copyRate } from '@/domain/copiedRate';
import type { SurveyorStackParams } from '@/screens/routes';
import { saveRepairLine } from '@/services/survey-records/recordWrites';

import { LineTotal } from './LineTotal';
import { RateCard } from './RateCard';
import { RatePicker } from './RatePicker';
import { RepairFields } from './RepairFields';
import { RecordEditor } from '../../records/components/RecordEditor';
import { ensureParentFinding, findParentLabel } from '../../records/findingParents';
import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

export function RepairEditor(params: SurveyorStackParams['RepairEditor']): ReactElement {
  const { survey, referenceData } = useLoadedSurvey();
  const navigation = useSurveyorNavigation();
  const { reference, record, restoredDraft } = useEditedRecord('repair_line', params.repairLineId);
  const { parentType = null, parentId = null } = record ?? params;
  const [rate, setRate] = useState<CopiedRate | undefined>(restoredDraft?.rate ?? record);
  const [isChangingRate, setIsChangingRate] = useState(false);
  const [query, setQuery] = useState('');
  const scrollRef = useRef<ScrollView>(null);
  const form = useZodForm(
    repairFormSchema,
    restoredDraft?.values ??
      record ?? {
        quantity: '1',
        location: findParentLabel(survey, referenceData, parentId) ?? '',
        priority: 'routine',
        notes: '',
      },
    'onChange',
  );
  const { isDirty } = form.formState;

  function getStepBackHandler(): (() => void) | undefined {
    if (isChangingRate) {
      return () => setIsChangingRate(false);
    }
    return rate && !record && !restoredDraft && !isDirty ? () => setRate(undefined) : undefined;
  }

  function openHazardEditor(): void {
    const hasParent = parentId !== null && (parentType === 'element' || parentType === 'damp');
    navigation.navigate('HazardEditor', {
      surveyId: survey.id,
      ...(hasParent && { parentType, parentId }),
    });
  }

  return (
    <RecordEditor
      reference={reference}
      record={record}
      restoredDraft={restoredDraft}
      title={record ? 'Repair' : 'Add repair'}
      subject={record && `repair ${record.code}`}
      form={form}
      scrollRef={scrollRef}
      draftFields={{ parentType: params.parentType, parentId: params.parentId, rate }}
      hasOtherChanges={rate?.rateItemId !== record?.rateItemId}
      onSave={async (storage, values) => {
        if (!rate) {
          throw new Error(`repair_line ${reference.id} has no rate`);
        }
        await ensureParentFinding(storage, survey, params.parentId);
        await saveRepairLine(storage, reference, { ...rate, ...values, parentType, parentId });
      }}
      footerSummary={rate && <LineTotal control={form.control} rate={rate} />}
      onStepBack={getStepBackHandler()}
      step={
        (!rate || isChangingRate) && (
          <RatePicker
            query={query}
            onQueryChange={setQuery}
            onSelect={(item) => {
              setRate(copyRate(item));
              setIsChangingRate(false);
            }}
          />
        )
      }
    >
      {rate && (
        <>
          <RateCard rate={rate} onChange={() => setIsChangingRate(true)} />
          <RepairFields
            control={form.control}
            unit={rate.unit}
            onAddHazard={openHazardEditor}
            onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
          />
        </>
      )}
    </RecordEditor>
  );
}
