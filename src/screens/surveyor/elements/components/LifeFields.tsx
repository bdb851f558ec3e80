import { type ReactElement, useState } from 'react';

import { SuggestionChips } from '@/components/forms/SuggestionChips';
import { EqualColumns } from '@/components/ui/EqualColumns';
import type { ElementValues } from '@/domain/captureForms';
import { buildRemainingLifeEdit, buildRenewalYearEdit } from '@/domain/elementLife';
import { formatCount } from '@/domain/formatting';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';

import { AutosaveNumberField } from '../../records/components/AutosaveFields';
import type { AutosaveForm } from '../../records/hooks/useAutosaveForm';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

const YEAR_DIGIT_COUNT = 4;

interface LifeFieldsProps {
  form: AutosaveForm<ElementValues>;
  suggestedLife: number | undefined;
}

export function LifeFields({ form, suggestedLife }: LifeFieldsProps): ReactElement {
  const { isReadOnly } = useLoadedSurvey();
  const currentYear = useSurveyorServices().storage.getCurrentTime().getFullYear();
  const [isYearFocused, setIsYearFocused] = useState(false);
  const { remainingLifeYears, renewalYear } = form.values;
  const isTypingYear = isYearFocused && renewalYear.length < YEAR_DIGIT_COUNT;
  const hasSuggestion = suggestedLife !== undefined && String(suggestedLife) !== remainingLifeYears;

  return (
    <>
      <EqualColumns>
        <AutosaveNumberField
          form={form}
          name="remainingLifeYears"
          label="Remaining life"
          suffix="years"
          onChangeText={(text) => form.queueAtomicEdit(buildRemainingLifeEdit(text, currentYear))}
        />
        <AutosaveNumberField
          form={form}
          name="renewalYear"
          label="Renewal year"
          error={isTypingYear ? undefined : form.errors.renewalYear}
          onChangeText={(text) => form.queueAtomicEdit(buildRenewalYearEdit(text, currentYear))}
          onFocus={() => {
            setIsYearFocused(true);
            form.setCheckpoint();
          }}
          onBlur={() => {
            setIsYearFocused(false);
            form.flushDrafts();
          }}
        />
      </EqualColumns>
      {hasSuggestion && !isReadOnly && (
        <SuggestionChips
          icon="lightbulb-outline"
          suggestions={[`Use suggested life: ${formatCount(suggestedLife, 'year')}`]}
          onSelect={() => form.saveEdit(buildRemainingLifeEdit(String(suggestedLife), currentYear))}
        />
      )}
    </>
  );
}
