import { useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { makeStyles, RADIUS, SHADOW, TOUCH_TARGET } from '../../constants/theme';
import type { Crop } from '../../services/capture';
import { moveCorner, type Corner } from './crop';
import type { Size } from './FittedFrame';

const SCREEN_READER_STEP = 0.05;

export type CropProps = { crop: Crop; size: Size; onChange: (crop: Crop) => void };

export const CropHandle = ({ corner, crop, size, onChange }: CropProps & { corner: Corner }) => {
  const styles = useStyles();
  const grabbed = useRef(crop);

  const drag = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(() => {
      grabbed.current = crop;
    })
    .onUpdate(({ translationX, translationY }) =>
      onChange(
        moveCorner(grabbed.current, corner, translationX / size.width, translationY / size.height),
      ),
    );

  const stepInward = (step: number) =>
    onChange(
      moveCorner(
        crop,
        corner,
        corner.x === 'left' ? step : -step,
        corner.y === 'top' ? step : -step,
      ),
    );

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={`Crop from the ${corner.y} ${corner.x}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * (corner.x === 'left' ? crop.left : 1 - crop.right))}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepInward(
            nativeEvent.actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP,
          )
        }
        style={[
          styles.target,
          { left: crop[corner.x] * size.width, top: crop[corner.y] * size.height },
        ]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
};

const useStyles = makeStyles((palette) => ({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 24,
    height: 24,
    borderWidth: 3,
    borderColor: palette.onFill,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.amberFill,
    boxShadow: SHADOW.floating,
  },
}));
