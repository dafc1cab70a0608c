import { selectOverdueReminderCount, useAppSelector } from '@holdall/features';
import { MainTabBar, type IconComponent, type MainTab } from '@holdall/ui';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useState, type ReactElement } from 'react';
import { AddSheet } from '../add/AddSheet';
import { useNotificationNavigation } from '../reminders/useNotificationNavigation';
import { useLaunchActionNavigation } from '../system/useLaunchActionNavigation';

export function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const overdueCount = useAppSelector(selectOverdueReminderCount);
  // The tab bar is mounted from the end of onboarding on, below every other screen.
  useNotificationNavigation();
  useLaunchActionNavigation();

  function buildRouteTab(routeName: string, icon: IconComponent): MainTab {
    return {
      label: routeName,
      icon,
      isSelected: state.routeNames[state.index] === routeName,
      onPress: () => navigation.navigate(routeName),
    };
  }

  const tabs: MainTab[] = [
    buildRouteTab('Vault', WalletCards),
    buildRouteTab('Search', Search),
    {
      label: 'Add',
      icon: Plus,
      isPrimary: true,
      isSelected: false,
      onPress: () => setIsAddSheetOpen(true),
    },
    { ...buildRouteTab('Reminders', Bell), badge: { count: overdueCount, description: 'overdue' } },
    buildRouteTab('Settings', Settings),
  ];
  return (
    <>
      <MainTabBar tabs={tabs} />
      {isAddSheetOpen && <AddSheet onClose={() => setIsAddSheetOpen(false)} />}
    </>
  );
}
