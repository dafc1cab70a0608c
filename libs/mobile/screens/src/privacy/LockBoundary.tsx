import {
  selectIsAppLocked,
  selectIsAppLockEnabled,
  selectLifecycleState,
  useAppSelector,
} from '@holdall/features';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LaunchScreen } from '../root/LaunchScreen';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so an open draft or sheet is kept. */
export function LockBoundary({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useAppSelector(selectIsAppLocked);
  // The timeout is evaluated on return. Without this, content would show until that render.
  const isLockPending = useAppSelector(
    (state) => selectIsAppLockEnabled(state) && selectLifecycleState(state) === 'background',
  );
  const isHidden = isLocked || isLockPending;
  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        pointerEvents={isHidden ? 'none' : 'auto'}
        style={[styles.container, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? <LockScreen /> : <LaunchScreen />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, hidden: { opacity: 0 } });
