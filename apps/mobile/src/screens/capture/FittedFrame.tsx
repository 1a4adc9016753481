import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export type Size = { width: number; height: number };

type FittedFrameProps = { aspect: number; children: (size: Size) => ReactNode };

/** The largest centered box of one shape that fits the room left. */
export const FittedFrame = ({ aspect, children }: FittedFrameProps) => {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(room.width, room.height * aspect);
  const size = { width, height: width / aspect };
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {width > 0 && <View style={[styles.frame, size]}>{children(size)}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute' },
});
