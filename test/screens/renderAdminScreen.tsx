import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { UserProfile } from '@/api';
import type { AdminRoute } from '@/screens/routeDefinitions';
import type { AdminStackParams } from '@/screens/routes';

import { renderSignedIn } from './renderSignedIn';
import { buildSession } from '../builders/sessions';
import { createFakeDependencies } from '../fakes/fakeDependencies';
import { createStubApi, type StubResponses } from '../fakes/stubApi';

const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

const ROUTE_NAMES: (keyof AdminStackParams)[] = [
  'Dashboard',
  'SurveyList',
  'SurveyReview',
  'PropertyList',
  'PropertyDetail',
  'PropertyImport',
  'HazardCaseList',
  'HazardCaseDetail',
  'Renewals',
  'RateSetList',
  'RateSetDetail',
  'RateImport',
  'UserList',
  'AdminAccount',
];

interface AdminScreenOptions {
  /** One area's routes. Any other route renders nothing, so a test loads only its own area. */
  routes: Pick<AdminRoute, 'name' | 'component'>[];
  /** Defaults to the first of `routes`. */
  name?: keyof AdminStackParams;
  params?: object;
  responses?: StubResponses;
  user?: Partial<UserProfile>;
}

export async function renderAdminScreen({
  routes,
  name = routes[0]?.name ?? 'Dashboard',
  params,
  responses,
  user,
}: AdminScreenOptions) {
  const api = createStubApi(responses);
  const dependencies = createFakeDependencies(api.adapter);
  const session = buildSession(user);
  const navigation = createNavigationContainerRef<ParamListBase>();
  const components = new Map(routes.map((route) => [route.name, route.component as ComponentType]));

  await renderSignedIn(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name, params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTE_NAMES.map((routeName) => (
          <Stack.Screen
            key={routeName}
            name={routeName}
            component={components.get(routeName) ?? EmptyScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    dependencies,
    session,
  );
  return { api, dependencies, navigation, session };
}
