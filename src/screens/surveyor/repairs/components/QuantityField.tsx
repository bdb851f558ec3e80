import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/forms/Field';
import { NumberField } from '@/components/forms/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { formatUnit } from '@/domain/labels';
import { stepQuantity } from '@/domain/quantities';
import { fonts } from '@/theme/typography';

import type { RepairFormControl } from '../repairFormControl';

interface QuantityFieldProps {
  control: RepairFormControl;
  unit: string;
  disabled: boolean;
}

export function QuantityField({ control, unit, disabled }: QuantityFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'quantity' });
  // Typing replaces the quantity. selectTextOnFocus can select again after the first digit on
  // Android, which would turn 12 into 2.
  const [isAwaitingInput, setIsAwaitingInput] = useState(false);
  const lowerQuantity = stepQuantity(value, -1);
  const higherQuantity = stepQuantity(value, 1);

  return (
    <Field label="Quantity" error={fieldState.error?.message}>
      <Row align="flex-start">
        <IconButton
          icon="minus"
          label="Decrease by 1"
          variant="outlined"
          disabled={disabled || lowerQuantity === null}
          onPress={() => onChange(lowerQuantity)}
        />
        <NumberField
          ref={ref}
          label="Quantity"
          isLabelHidden
          allowsDecimal
          suffix={formatUnit(unit)}
          value={isAwaitingInput ? '' : value}
          placeholder={value}
          isInvalid={fieldState.invalid}
          disabled={disabled}
          onFocus={() => setIsAwaitingInput(!fieldState.invalid)}
          onChangeText={(text) => {
            setIsAwaitingInput(false);
            onChange(text);
          }}
          onBlur={() => {
            setIsAwaitingInput(false);
            onBlur();
          }}
          style={styles.field}
          contentStyle={styles.input}
        />
        <IconButton
          icon="plus"
          label="Increase by 1"
          variant="outlined"
          disabled={disabled || higherQuantity === null}
          onPress={() => onChange(higherQuantity)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { ...fonts.bold, textAlign: 'center' },
});
