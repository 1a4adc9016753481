import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../constants/theme';
import type { Corner } from './crop';
import { CropHandle, type CropProps } from './CropHandle';

const CORNERS: Corner[] = [
  { x: 'left', y: 'top' },
  { x: 'right', y: 'top' },
  { x: 'left', y: 'bottom' },
  { x: 'right', y: 'bottom' },
];

/** Lies over a photo, dims what is cut off, and has a handle at each corner. */
export const CropBox = (props: CropProps) => {
  const styles = useStyles();
  const { crop, size } = props;
  const cutOff = {
    borderLeftWidth: crop.left * size.width,
    borderTopWidth: crop.top * size.height,
    borderRightWidth: (1 - crop.right) * size.width,
    borderBottomWidth: (1 - crop.bottom) * size.height,
  };
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.dimmed, cutOff]}>
        <View style={styles.kept} />
      </View>
      {CORNERS.map((corner) => (
        <CropHandle key={corner.y + corner.x} corner={corner} {...props} />
      ))}
    </>
  );
};

const useStyles = makeStyles((palette) => ({
  dimmed: { borderColor: palette.scrim },
  kept: { flex: 1, borderWidth: 2, borderColor: palette.amberFill },
}));
