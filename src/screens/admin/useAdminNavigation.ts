import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { AdminStackParams } from '@/screens/routes';

export function useAdminNavigation(): NavigationProp<AdminStackParams> {
  return useNavigation<NavigationProp<AdminStackParams>>();
}
