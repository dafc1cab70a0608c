import { SheetHost, useAppTheme } from '@holdall/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createStaticNavigation,
  DefaultTheme,
  useIsFocused,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { BACKUP_ROUTES } from '../backup/routes';
import { CAPTURE_ROUTES } from '../capture/routes';
import { CardDetailScreen } from '../cardDetail/CardDetailScreen';
import { CategoriesScreen } from '../categories/CategoriesScreen';
import { CardEditorScreen } from '../editor/CardEditorScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { useIsOnboardingComplete, useIsOnboardingPending } from '../onboarding/useOnboardingStatus';
import { PACK_ROUTES } from '../packs/routes';
import { UpgradeScreen } from '../plus/UpgradeScreen';
import { RecentlyDeletedScreen } from '../recentlyDeleted/RecentlyDeletedScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { REMINDER_ROUTES } from '../reminders/routes';
import { SCAN_ROUTES } from '../scan/routes';
import { SearchScreen } from '../search/SearchScreen';
import { SETTINGS_ROUTES } from '../settings/routes';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SYSTEM_ROUTES } from '../system/routes';
import { VaultScreen } from '../vault/VaultScreen';
import { AppTabBar } from './AppTabBar';
import { MODAL_SCREEN_OPTIONS } from './screenOptions';

function RouteSheetHost({ children }: { children: ReactNode }): ReactElement {
  return <SheetHost isFocused={useIsFocused()}>{children}</SheetHost>;
}

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <AppTabBar {...props} />,
  screens: {
    Vault: VaultScreen,
    Search: SearchScreen,
    Reminders: RemindersScreen,
    Settings: SettingsScreen,
  },
});

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <RouteSheetHost>{children}</RouteSheetHost>,
  screens: {
    Onboarding: { screen: OnboardingScreen, if: useIsOnboardingPending },
    Tabs: { screen: Tabs, if: useIsOnboardingComplete },
    CardDetail: CardDetailScreen,
    CardEditor: { screen: CardEditorScreen, options: MODAL_SCREEN_OPTIONS },
    Upgrade: { screen: UpgradeScreen, options: MODAL_SCREEN_OPTIONS },
    Categories: CategoriesScreen,
    RecentlyDeleted: RecentlyDeletedScreen,
    ...BACKUP_ROUTES,
    ...CAPTURE_ROUTES,
    ...PACK_ROUTES,
    ...REMINDER_ROUTES,
    ...SCAN_ROUTES,
    ...SETTINGS_ROUTES,
    ...SYSTEM_ROUTES,
  },
});

export type AppRouteParams = StaticParamList<typeof RootStack>;

const Navigation = createStaticNavigation(RootStack);

export function AppNavigator(): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.surface },
  };
  return <Navigation theme={theme} documentTitle={{ enabled: false }} />;
}
