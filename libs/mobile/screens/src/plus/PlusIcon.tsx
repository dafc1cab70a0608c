import { AppIcon, createThemedStyles, RADII, type IconComponent } from '@holdall/ui';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PlusIcon({ icon = InfinityIcon }: { icon?: IconComponent }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.square}>
      <AppIcon icon={icon} size={28} color="onAccentFill" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: RADII.group,
    backgroundColor: colors.accentFill,
  },
}));
