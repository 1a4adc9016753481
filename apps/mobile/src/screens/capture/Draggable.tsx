import { useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../services/useServices';

const HOLD_MS = 300;
const AT_REST = { across: 0, down: 0 };

type DraggableProps = {
  disabled: boolean;
  style: ViewStyle;
  onDrop: (across: number, down: number) => void;
  children: (isLifted: boolean) => ReactNode;
};

/** Lifts after a long press, follows the finger, and reports how far it went. */
export const Draggable = ({ disabled, style, onDrop, children }: DraggableProps) => {
  const { haptics } = useServices();
  const [isLifted, setIsLifted] = useState(false);
  const offset = useSharedValue(AT_REST);
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().across },
      { translateY: offset.get().down },
      { scale: isLifted ? 1.08 : 1 },
    ],
  }));

  const drag = Gesture.Pan()
    .enabled(!disabled)
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onStart(() => {
      haptics.tap();
      setIsLifted(true);
    })
    .onUpdate(({ translationX, translationY }) =>
      offset.set({ across: translationX, down: translationY }),
    )
    .onEnd(({ translationX, translationY }, completed) => {
      if (completed) onDrop(translationX, translationY);
    })
    .onFinalize(() => {
      offset.set(AT_REST);
      // Stays lifted through the press that a released mouse button also fires.
      setTimeout(() => setIsLifted(false));
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[style, { zIndex: isLifted ? 1 : 0 }, following]}>
        {children(isLifted)}
      </Animated.View>
    </GestureDetector>
  );
};
