import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useDoubleTapGuard } from '../controls/useDoubleTapGuard';
import { useTopSnackbarPosition } from '../feedback/SnackbarHost';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);
const IsHostFocusedContext = createContext(true);

interface SheetHostProps {
  /** False while another screen covers this one. */
  isFocused: boolean;
  children: ReactNode;
}

/**
 * Renders a screen's sheets above it, and hides the screen from screen readers meanwhile. Sheets
 * are views and not native modals, so a pushed screen and the lock screen both cover them.
 */
export function SheetHost({ isFocused, children }: SheetHostProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  // The screen's controls appear under the finger when it opens, and when a sheet closes.
  const guardProps = useDoubleTapGuard(sheetCount);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <IsHostFocusedContext value={isFocused}>
        <Portal.Host>
          {/* A collapsable view exists natively only while it is hidden. Each change would then
              re-parent the screen's views, and a text input would lose its focus. */}
          <View
            {...guardProps}
            collapsable={false}
            aria-hidden={sheetCount > 0}
            style={styles.screen}
          >
            {children}
          </View>
        </Portal.Host>
      </IsHostFocusedContext>
    </SetSheetCountContext>
  );
}

/** Registers an open sheet with its host, and routes Android's back button to `onBackPress`. */
export function useSheetRegistration(onBackPress: () => void): void {
  const setSheetCount = use(SetSheetCountContext);
  const isHostFocused = use(IsHostFocusedContext);
  const handleBackPress = useEffectEvent(onBackPress);
  // At the bottom, a snackbar would cover the sheet's buttons.
  useTopSnackbarPosition(isHostFocused);

  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);

  useEffect(() => {
    if (!isHostFocused || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isHostFocused]);
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
