import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { SurveyorServices } from '@/services/surveyor/surveyorServices';
import type { SyncActivity } from '@/services/sync/syncStore';

export const SurveyorServicesContext = createContext<SurveyorServices | null>(null);

export function useSurveyorServices(): SurveyorServices {
  return useRequiredContext(SurveyorServicesContext, 'SurveyorServicesContext');
}

export function useSyncActivity<Slice>(selector: (activity: SyncActivity) => Slice): Slice {
  return useStore(useSurveyorServices().syncStore, selector);
}
