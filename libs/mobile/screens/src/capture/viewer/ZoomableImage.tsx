import type { ImageSize } from '@holdall/domain';
import { DURATIONS } from '@holdall/ui';
import { useEffect, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IDENTITY_ZOOM, panZoom, scaleZoom } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
/** An image is decoded at its layout size, so a larger layout keeps small print sharp. */
const LAYOUT_SCALE = 2;
const TIMING = { duration: DURATIONS.transition };

export interface ZoomProps {
  /** The viewport, in points. */
  size: ImageSize;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms by pinch or double tap, and pans while zoomed. */
export function ZoomableImage({
  uri,
  label,
  size,
  isZoomed,
  onZoomChange,
}: ZoomProps & { uri: string; label: string }): ReactElement {
  const zoom = useSharedValue(IDENTITY_ZOOM);
  useEffect(() => {
    if (!isZoomed && zoom.get().scale !== 1) {
      zoom.set(withTiming(IDENTITY_ZOOM, TIMING));
    }
  }, [isZoomed, zoom]);

  const pinchGesture = usePinchGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, true);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      if (!isZoomed) {
        zoom.set(withTiming(scaleZoom(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size), TIMING));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / LAYOUT_SCALE }] };
  });
  const layoutSize = { width: size.width * LAYOUT_SCALE, height: size.height * LAYOUT_SCALE };

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.viewport}>
        <Animated.View aria-hidden style={[styles.canvas, layoutSize, transformStyle]}>
          <Image
            accessibilityIgnoresInvertColors
            source={{ uri }}
            resizeMode="contain"
            style={layoutSize}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
