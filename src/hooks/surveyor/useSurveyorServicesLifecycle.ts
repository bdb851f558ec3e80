import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { CaptureAdapters } from '@/core/device/captureAdapters';
import { logError } from '@/core/logging/logError';
import { useActiveSession } from '@/hooks/useActiveSession';
import { useDependencies } from '@/hooks/useDependencies';
import { openSurveyorServices, type SurveyorServices } from '@/services/surveyor/surveyorServices';

import { DEVICE_QUERY_KEY } from './deviceQueries';

type ServicesState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; services: SurveyorServices };

/** Opens the signed-in surveyor's database and syncs it until unmount. Remount to retry. */
export function useSurveyorServicesLifecycle(capture: CaptureAdapters): ServicesState {
  const { connectivity, appLifecycle } = useDependencies();
  const { user, connection } = useActiveSession();
  const queryClient = useQueryClient();
  const [state, setState] = useState<ServicesState>({ status: 'opening' });

  useEffect(() => {
    async function refreshDeviceQueries(): Promise<void> {
      // Invalidation alone lets a query's first read finish with data from before the change.
      await queryClient.cancelQueries({ queryKey: [DEVICE_QUERY_KEY] });
      await queryClient.invalidateQueries({ queryKey: [DEVICE_QUERY_KEY] });
    }

    const opening = openSurveyorServices({
      userId: user.id,
      connection,
      capture,
      getCurrentTime: () => new Date(),
      onDataChanged: refreshDeviceQueries,
    }).then(
      (services) => {
        services.startAutomaticSync({ connectivity, appLifecycle });
        setState({ status: 'open', services });
        return services;
      },
      (error) => {
        logError('openSurveyorServices', error);
        setState({ status: 'failed', error });
        return null;
      },
    );
    return () => {
      opening.then((services) => services?.close()).catch((error) => logError('close', error));
    };
  }, [appLifecycle, capture, connection, connectivity, queryClient, user.id]);

  return state;
}
