import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AdminStackParams } from '@/screens/routes';

type AdminNavigation = NativeStackNavigationProp<AdminStackParams>;

export function useAdminNavigation(): AdminNavigation {
  return useNavigation<AdminNavigation>();
}
