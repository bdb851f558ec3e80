import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { SuggestionChips } from '@/components/forms/SuggestionChips';
import { TextField } from '@/components/forms/TextField';
import { Stack } from '@/components/ui/Stack';
import { suggestRepairLocations } from '@/domain/locationSuggestions';
import { space } from '@/theme/tokens';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import type { RepairFormControl } from '../repairFormControl';

interface LocationFieldProps {
  control: RepairFormControl;
  disabled: boolean;
}

export function LocationField({ control, disabled }: LocationFieldProps): ReactElement {
  const { survey } = useLoadedSurvey();
  const {
    field: { ref, value = '', onChange },
    fieldState,
  } = useController({ control, name: 'location' });
  const suggestions = disabled ? [] : suggestRepairLocations(survey, value);

  return (
    <Stack gap="sm">
      <TextField
        ref={ref}
        label="Location"
        value={value}
        error={fieldState.error?.message}
        disabled={disabled}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.suggestions}
        >
          <SuggestionChips suggestions={suggestions} onSelect={onChange} />
        </ScrollView>
      )}
    </Stack>
  );
}

// A ScrollView clips the chips' hitSlop unless its content includes that area.
const styles = StyleSheet.create({
  scrollView: { marginVertical: -space.sm },
  suggestions: { paddingVertical: space.sm },
});
