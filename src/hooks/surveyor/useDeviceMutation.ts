import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

import { useSurveyorServices } from './useSurveyorServices';

/** Runs a write to the device database, with or without a connection. */
export function useDeviceMutation<Variables = void>(
  write: (storage: DeviceStorage, variables: Variables) => Promise<unknown>,
  options?: Pick<UseMutationOptions<unknown, Error, Variables>, 'onSuccess' | 'onError'>,
): UseMutationResult<unknown, Error, Variables> {
  const { storage } = useSurveyorServices();
  return useMutation({
    ...options,
    mutationFn: (variables) => write(storage, variables),
    networkMode: 'always',
  });
}
