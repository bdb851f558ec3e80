import type { PathConfig } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

/** The entry point supplies this, so that the browser bundle holds no capture code. */
export interface SurveyorArea {
  Navigator: ComponentType;
  /** The paths of the screens below /my-surveys. */
  pathConfig?: PathConfig<SurveyorStackParams>;
}
