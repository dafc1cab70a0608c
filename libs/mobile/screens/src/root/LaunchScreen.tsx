import { AppLogo, createThemedStyles } from '@holdall/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Continues the native launch screen until the vault is loaded. */
export function LaunchScreen(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Opening Holdall" style={useStyles().page}>
      <AppLogo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
