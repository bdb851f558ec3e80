import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useSnackbar } from '@/hooks/useSnackbar';
import type { RootStackParams } from '@/screens/routes';

export function DashboardRefusedRedirect({
  navigation,
}: NativeStackScreenProps<RootStackParams, 'DashboardRefused'>): null {
  const { showMessage } = useSnackbar();

  useEffect(() => {
    showMessage('The dashboard is for administrators only.');
    navigation.popTo('Surveyor');
  }, [navigation, showMessage]);

  return null;
}
