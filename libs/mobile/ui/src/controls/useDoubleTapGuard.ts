import { useLayoutEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns the props of a view whose controls can appear under the user's finger. After it mounts or
 * `contentKey` changes, the view captures the second tap of a double tap.
 */
export function useDoubleTapGuard(
  contentKey: string | number,
): Pick<ViewProps, 'onStartShouldSetResponderCapture'> {
  const isCapturingRef = useRef(false);
  useLayoutEffect(() => {
    isCapturingRef.current = true;
    const timeout = setTimeout(() => {
      isCapturingRef.current = false;
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);
  return { onStartShouldSetResponderCapture: () => isCapturingRef.current };
}
