import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { BulkChangeResult, SurveySelection } from '@/api';
import { formatCount } from '@/domain/formatting';
import { useSnackbar } from '@/hooks/useSnackbar';

/** The props of a dialog that changes one survey or many. */
export interface SurveyChangeProps {
  selection: SurveySelection;
  /** Names the selection in the title: "3 surveys", "the survey of 7 Mill Road". */
  subject: string;
  onChanged?: () => void;
  onClose: () => void;
}

/** Runs `sendChange`, then closes the dialog and confirms with `pastTense`: "3 surveys cancelled". */
export function useSurveyChange<Values>(
  { onChanged, onClose }: SurveyChangeProps,
  pastTense: string,
  sendChange: (values: Values) => Promise<{ data: BulkChangeResult }>,
): UseMutationResult<unknown, Error, Values> {
  const { showMessage } = useSnackbar();
  return useMutation({
    mutationFn: sendChange,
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
