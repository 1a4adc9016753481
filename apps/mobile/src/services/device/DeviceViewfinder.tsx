import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from '../capture';

export const DeviceViewfinder = ({ ref, torch, onReady, onFailure }: ViewfinderProps) => {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const photo = await camera.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error('The camera gave no photo');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={camera}
      facing="back"
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
};
