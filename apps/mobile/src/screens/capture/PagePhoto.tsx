import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent. Uncached, so that no copy of a contract outlives its draft. */
export const PagePhoto = ({ uri }: { uri: string }) => (
  <Image
    source={{ uri }}
    alt=""
    accessibilityLabel=""
    cachePolicy="none"
    draggable={false}
    style={StyleSheet.absoluteFill}
  />
);
