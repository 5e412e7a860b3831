import { StackActions, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRootNavigation } from './useRootNavigation';

/**
 * Returns a function that removes the calling screen from the stack. `goBack` removes the top
 * screen, which is another one after a second tap or when a saved run opened during a request.
 */
export function useCloseScreen(): () => void {
  const navigation = useRootNavigation();
  const { key: routeKey } = useRoute();

  return useCallback(() => {
    const stack = navigation.getState();
    if (!stack.routes.some((route) => route.key === routeKey)) return;
    navigation.dispatch({ ...StackActions.pop(), source: routeKey, target: stack.key });
  }, [navigation, routeKey]);
}
