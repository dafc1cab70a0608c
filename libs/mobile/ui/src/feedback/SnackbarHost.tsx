import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../content/AppText';
import { TAB_BAR_HEIGHT } from '../layout/MainTabBar';
import { createThemedStyles } from '../theme/appTheme';
import { GUTTER, MAX_CONTENT_WIDTH, RADII } from '../theme/dimensions';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

interface SnackbarRequest {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (request: SnackbarRequest) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | undefined>(undefined);
const SetTopRequestCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(
  undefined,
);

/** Shows one snackbar at a time, above every screen. A new request replaces the current one. */
export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [topRequestCount, setTopRequestCount] = useState(0);
  const isAtTop = topRequestCount > 0;
  const [request, setRequest] = useState<SnackbarRequest & { sequenceNumber: number }>();
  const showSnackbar = useCallback<ShowSnackbar>((nextRequest) => {
    setRequest((current) => ({
      ...nextRequest,
      sequenceNumber: (current?.sequenceNumber ?? 0) + 1,
    }));
  }, []);
  useAnnouncement(request?.message);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SetTopRequestCountContext value={setTopRequestCount}>{children}</SetTopRequestCountContext>
      {request && (
        <KeyboardStickyView
          enabled={!isAtTop}
          pointerEvents="box-none"
          style={StyleSheet.absoluteFill}
        >
          <Snackbar
            // A new key restarts the timeout.
            key={request.sequenceNumber}
            visible
            action={request.action}
            duration={request.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
            wrapperStyle={[styles.wrapper, isAtTop && { top: insets.top, bottom: 'auto' }]}
            style={styles.snackbar}
            onDismiss={() => setRequest((current) => (current === request ? undefined : current))}
          >
            <AppText variant="small" color="panelText" numberOfLines={isLargeText ? 8 : 4}>
              {request.message}
            </AppText>
          </Snackbar>
        </KeyboardStickyView>
      )}
    </ShowSnackbarContext>
  );
}

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = use(ShowSnackbarContext);
  if (!showSnackbar) {
    throw new Error('useShowSnackbar requires a SnackbarHost ancestor');
  }
  return showSnackbar;
}

/** Moves snackbars to the top of the screen while `isEnabled` is true. */
export function useTopSnackbarPosition(isEnabled: boolean): void {
  const setTopRequestCount = use(SetTopRequestCountContext);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    setTopRequestCount?.((count) => count + 1);
    return () => setTopRequestCount?.((count) => count - 1);
  }, [isEnabled, setTopRequestCount]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  wrapper: { bottom: TAB_BAR_HEIGHT, alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH },
  snackbar: {
    marginHorizontal: GUTTER,
    borderWidth: 1,
    borderRadius: RADII.group,
    borderColor: colors.panelTrack,
  },
}));
