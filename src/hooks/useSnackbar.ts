import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarControls {
  showMessage: (message: string, action?: SnackbarAction) => void;
  showError: (error: unknown) => void;
}

export const SnackbarContext = createContext<SnackbarControls | null>(null);

export function useSnackbar(): SnackbarControls {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
