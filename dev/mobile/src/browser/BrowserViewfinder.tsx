import type { ViewfinderProps } from '@evenhand/mobile/src/services/capture';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

const SHARPEST = { facingMode: 'environment', width: 4096, height: 4096 };

/** Expo's own shows a webcam mirrored, and at too low a resolution to read a page from. */
export const BrowserViewfinder = ({ ref, onReady, onFailure }: ViewfinderProps) => {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: SHARPEST }).catch(() => fail());
    void opening.then((stream) => {
      if (stream && video.current) video.current.srcObject = stream;
    });
    return () =>
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!video.current) throw new Error('The camera is closed');
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext('2d')?.drawImage(video.current, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
};
