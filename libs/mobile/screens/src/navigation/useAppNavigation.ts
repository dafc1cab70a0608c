import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppRouteParams } from './AppNavigator';

type AppNavigation = NativeStackNavigationProp<AppRouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
