import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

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

interface RepairFieldsProps {
  control: RepairFormControl;
  unit: string;
  onAddHazard: () => void;
}

export function RepairFields({ control, unit, onAddHazard }: RepairFieldsProps): ReactElement {
  const { isReadOnly } = useLoadedSurvey();
  const priority = useWatch({ control, name: 'priority' });
  const fieldProps = { control, disabled: isReadOnly };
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
      {priority === 'emergency' && !isReadOnly && <EmergencyNotice onAddHazard={onAddHazard} />}
      <FormTextField {...fieldProps} name="notes" label="Notes" multiline />
    </>
  );
}
