import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../content/AppIcon';
import { createThemedStyles } from '../theme/appTheme';

/** Draws a checkbox. The enclosing row has the role and handles the press. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <AppIcon icon={Check} size={15} color="onPrimaryFill" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.controlOutline,
  },
  checkedBox: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
