import { HeaderAction } from '@holdall/ui';
import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that closes the screen. A second call, from a double tap, does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

/** Shows the name of the tab that it returns to, or "Back". */
export function BackAction(): ReactElement {
  const { key } = useRoute();
  const previousRoute = useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1],
  );
  const label =
    previousRoute?.name === 'Tabs'
      ? (getFocusedRouteNameFromRoute(previousRoute) ?? 'Vault')
      : 'Back';
  return (
    <HeaderAction
      icon={ChevronLeft}
      label={label}
      accessibleLabel="Back"
      onPress={useCloseScreen()}
    />
  );
}
