import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/Icon';

import type { AdminStackParams, SurveyorStackParams } from './routes';

/** A union with one member for each route name, so that `component` must match `name`. */
export type RouteDefinition<
  Params extends ParamListBase,
  Name extends keyof Params = keyof Params,
> = {
  [Key in Name]: {
    name: Key;
    /** Relative to /dashboard or /my-surveys. Parameters that it omits go in the query string. */
    path: string;
    title: string;
    component: ComponentType<NativeStackScreenProps<Params, Key>>;
  };
}[Name];

/** Takes its route's title, and stays active on every route of the same area. */
export interface RailEntry {
  icon: IconName;
}

export type AdminRoute = RouteDefinition<AdminStackParams> & { rail?: RailEntry };

export type SurveyorRoute = RouteDefinition<SurveyorStackParams>;
