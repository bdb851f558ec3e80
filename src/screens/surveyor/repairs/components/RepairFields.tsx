import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { type LayoutChangeEvent, View } from 'react-native';

import { FormTextField, FormTileSelector } from '@/components/forms/FormFields';
import { REPAIR_PRIORITY_LABELS } from '@/domain/labels';
import { PRIORITY_TONES } from '@/theme/appearance';

import { EmergencyNotice } from '../../records/components/EmergencyNotice';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { buildToneOptions } from '../../records/toneOptions';
import type { RepairFormControl } from '../repairFormControl';
import { LocationField } from './LocationField';
import { QuantityField } from './QuantityField';

const PRIORITY_OPTIONS = buildToneOptions(REPAIR_PRIORITY_LABELS, PRIORITY_TONES);
const PRIORITY_FIELD_HEIGHT = 96;

interface RepairFieldsProps {
  control: RepairFormControl;
  unit: string;
  onAddHazard: () => void;
  onScrollRequest: (offset: number) => void;
}

export function RepairFields({
  control,
  unit,
  onAddHazard,
  onScrollRequest,
}: RepairFieldsProps): ReactElement {
  const { isReadOnly } = useLoadedSurvey();
  const priority = useWatch({ control, name: 'priority' });
  const fieldProps = { control, disabled: isReadOnly };
  const { dirtyFields } = useFormState({ control, name: 'priority' });
  const isPriorityChanged = dirtyFields.priority;

  // On a short screen the notice appears below the visible area.
  function revealNotice({ nativeEvent }: LayoutChangeEvent): void {
    if (isPriorityChanged) {
      onScrollRequest(nativeEvent.layout.y - PRIORITY_FIELD_HEIGHT);
    }
  }

  return (
    <>
      <QuantityField {...fieldProps} unit={unit} />
      <LocationField {...fieldProps} />
      <FormTileSelector
        {...fieldProps}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      {priority === 'emergency' && !isReadOnly && (
        <View onLayout={revealNotice}>
          <EmergencyNotice onAddHazard={onAddHazard} />
        </View>
      )}
      <FormTextField {...fieldProps} name="notes" label="Notes" multiline />
    </>
  );
}
