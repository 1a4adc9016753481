import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const CLOSING_DISTANCE = 80;

/** A downward drag, and the style that follows it. It springs back, since a close can be declined. */
export const usePullToClose = (close: () => void) => {
  const pulled = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));

  const pull = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, completed) => {
      if (completed && translationY > CLOSING_DISTANCE) close();
    })
    .onFinalize(() => pulled.set(withTiming(0)));

  return { pull, following };
};
