import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { PermissionStatus } from '@/core/device/captureAdapters';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { useDependencies } from '@/hooks/useDependencies';

const QUERY_KEY = ['cameraPermission'];

interface CameraPermission {
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each return to the app, because Settings may have changed it. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useSurveyorServices().capture;
  const { appLifecycle } = useDependencies();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => camera.getPermission(),
  });

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'foreground') {
          void refetch();
        }
      }),
    [appLifecycle, refetch],
  );

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(QUERY_KEY, await camera.requestPermission());
  }, [camera, queryClient]);

  return { status, requestPermission };
}
