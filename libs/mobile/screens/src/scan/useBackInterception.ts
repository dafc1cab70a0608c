import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

/**
 * Calls `onAttempt` instead of leaving the screen. Returns a function that dispatches an action
 * without that interception.
 */
export function useBackInterception(
  onAttempt: (action: NavigationAction) => void,
): (action: NavigationAction) => void {
  const navigation = useAppNavigation();
  const isExitAllowedRef = useRef(false);
  usePreventRemove(true, ({ data }) =>
    isExitAllowedRef.current ? navigation.dispatch(data.action) : onAttempt(data.action),
  );
  return (action) => {
    isExitAllowedRef.current = true;
    navigation.dispatch(action);
  };
}
