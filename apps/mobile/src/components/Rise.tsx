import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

type RiseProps = ViewProps & { distance?: number; delayMs?: number };

/** Fades and lifts its content into place. With reduced motion, Reanimated shows it at once. */
export const Rise = ({ distance = 20, delayMs = 0, style, ...view }: RiseProps) => {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: 240, easing: Easing.out(Easing.cubic) })),
    );
  }, [delayMs, progress]);

  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  return <Animated.View style={[style, motion]} {...view} />;
};
