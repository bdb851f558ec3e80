import type { AdminRoute } from '@/screens/routeDefinitions';

import { PropertyDetailScreen } from './PropertyDetailScreen';
import { PropertyImportScreen } from './PropertyImportScreen';
import { PropertyListScreen } from './PropertyListScreen';

export const propertyRoutes: AdminRoute[] = [
  {
    name: 'PropertyList',
    path: 'properties',
    title: 'Properties',
    component: PropertyListScreen,
    rail: { icon: 'home-city' },
  },
  {
    name: 'PropertyImport',
    path: 'properties/import',
    title: 'Import properties',
    component: PropertyImportScreen,
  },
  {
    name: 'PropertyDetail',
    path: 'properties/:propertyId',
    title: 'Property',
    component: PropertyDetailScreen,
  },
];
