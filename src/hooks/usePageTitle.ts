import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Sets the route's `title` option, which React Navigation uses as the browser title. */
export function usePageTitle(title: string): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    navigation?.setOptions({ title });
  }, [navigation, title]);
}
