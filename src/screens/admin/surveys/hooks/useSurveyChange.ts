import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { BulkChangeResult, SurveySelection } from '@/api';
import { formatCount } from '@/domain/formatting';
import { useSnackbar } from '@/hooks/useSnackbar';
import { type FormSubmission, useFormSubmission } from '@/screens/admin/hooks/useFormSubmission';

/** The props of a dialog that changes one survey or many. */
export interface SurveyChangeProps {
  selection: SurveySelection;
  /** Names the selection in the title: "3 surveys", "the survey of 7 Mill Road". */
  subject: string;
  onChanged?: () => void;
  onClose: () => void;
}

interface SurveyChangeOptions<Values> extends SurveyChangeProps {
  /** Completes the confirmation: "3 surveys cancelled". */
  pastTense: string;
  sendValues: (values: Values) => Promise<{ data: BulkChangeResult }>;
}

export function useSurveyChange<Input extends FieldValues, Values>(
  form: UseFormReturn<Input, unknown, Values>,
  { pastTense, sendValues, onChanged, onClose }: SurveyChangeOptions<NoInfer<Values>>,
): FormSubmission {
  const { showMessage } = useSnackbar();
  return useFormSubmission(form, {
    sendValues,
    onSuccess: ({ data: { changedCount } }) => {
      onChanged?.();
      onClose();
      showMessage(
        changedCount === 0
          ? 'Nothing needed changing'
          : `${formatCount(changedCount, 'survey')} ${pastTense}`,
      );
    },
  });
}
