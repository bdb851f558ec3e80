import type { AdminRoute } from '@/screens/routeDefinitions';

import { UserListScreen } from './UserListScreen';

export const userRoutes: AdminRoute[] = [
  {
    name: 'UserList',
    path: 'users',
    title: 'Users',
    component: UserListScreen,
    rail: { icon: 'account-multiple' },
  },
];
