import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** An image that fills its parent. Pinch or double-tap zooms it, and dragging pans it. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveViewport(requestedScale: number, changeX: number, changeY: number): void {
    'worklet';
    const { x, y } = viewport.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    viewport.set({ scale, x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      moveViewport(viewport.get().scale * event.scaleChange, 0, 0);
    },
  });
  const pan = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      moveViewport(viewport.get().scale, event.changeX, event.changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 16,
    onActivate: () => {
      'worklet';
      moveViewport(viewport.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, transformStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={{ flex: 1, pointerEvents: 'none' }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
