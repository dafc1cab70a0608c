import type { LimitName } from '@holdall/domain';
import type { StaticScreenProps } from '@react-navigation/native';

export function UpgradeScreen(props: StaticScreenProps<{ limitName?: LimitName }>): null {
  void props;
  return null;
}
