import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOnboardingComplete } from '../../onboarding/useOnboardingStatus';

/** Returns a function that leaves the screen for the Vault, also when it was opened in onboarding. */
export function useOpenVault(): () => void {
  const navigation = useAppNavigation();
  const isOnboardingComplete = useIsOnboardingComplete();
  const hasTabsRoute = useNavigationState((state) => state.routeNames.includes('Tabs'));
  const [isRequested, setIsRequested] = useState(false);

  // The first restored card completes onboarding, and the Tabs route exists a render later.
  useEffect(() => {
    if (isRequested && hasTabsRoute) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    } else if (isRequested && !isOnboardingComplete) {
      navigation.goBack();
    }
  }, [hasTabsRoute, isOnboardingComplete, isRequested, navigation]);

  return () => setIsRequested(true);
}
