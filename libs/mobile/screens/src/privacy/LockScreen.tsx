import { selectAppLock, unlockApp, useAppDispatch, useAppSelector } from '@holdall/features';
import {
  ActionButton,
  AlertBanner,
  AppIcon,
  AppLogo,
  AppText,
  createThemedStyles,
  RADII,
  ScreenLayout,
  ScreenScrollView,
  SPACING,
} from '@holdall/ui';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useMethodDescription } from './authenticationMethods';

/** Keeps the keyboard and Android's back button from reaching the hidden screens. */
function useInputBlocking(): void {
  useEffect(() => {
    Keyboard.dismiss();
    // A hidden screen can focus an input later, when a link opens the editor.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { status } = useAppSelector(selectAppLock);
  const method = useMethodDescription();
  useInputBlocking();

  return (
    <View role="dialog" aria-modal aria-label="App lock" style={styles.dialog}>
      <ScreenLayout>
        <ScreenScrollView>
          <View style={styles.message}>
            <View style={styles.logo}>
              <AppLogo size={96} />
              <View style={styles.lockBadge}>
                <AppIcon icon={Lock} size={18} color="sensitiveText" />
              </View>
            </View>
            <AppText role="heading" variant="headline" align="center">
              Holdall is locked
            </AppText>
            <AppText variant="small" color="secondaryText" align="center">
              Unlock to pick up where you left off.
            </AppText>
          </View>
          {status === 'promptFailed' && (
            <AlertBanner
              tone="danger"
              title="Your phone couldn’t check it’s you"
              message="Lock and unlock your phone, then try again."
            />
          )}
          <ActionButton
            icon={method.icon}
            label={`Unlock with ${method.name}`}
            isBusy={status === 'authenticating'}
            onPress={() => dispatch(unlockApp())}
          />
        </ScreenScrollView>
      </ScreenLayout>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: { flex: 1 },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  logo: { marginBottom: SPACING.xl },
  lockBadge: {
    position: 'absolute',
    right: -14,
    bottom: -14,
    padding: SPACING.sm,
    borderWidth: 4,
    borderRadius: RADII.round,
    borderColor: colors.page,
    backgroundColor: colors.sensitiveTint,
  },
}));
