import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { SurveyorStackParams } from '@/screens/routes';

export const useSurveyorNavigation = useNavigation<NativeStackNavigationProp<SurveyorStackParams>>;
