import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateUser, type UserUpdate } from '@/api';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

export function useUpdateUser(
  userId: string,
  successMessage: string,
): UseMutationResult<unknown, Error, UserUpdate> {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  return useMutation({
    mutationFn: (body) => updateUser({ client, path: { id: userId }, body }),
    onSuccess: () => showMessage(successMessage),
  });
}
