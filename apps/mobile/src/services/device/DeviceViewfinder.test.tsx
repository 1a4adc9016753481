import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { DeviceViewfinder } from './DeviceViewfinder';

test('the back camera reports its state, and its shutter gives a file or rejects', async () => {
  const [shutter, onReady, onFailure] = [createRef(), jest.fn(), jest.fn()];
  render(<DeviceViewfinder ref={shutter} torch onReady={onReady} onFailure={onFailure} />);
  const nativeView = screen.root.props;
  expect(nativeView).toMatchObject({ facing: 'back', enableTorch: true });

  nativeView.onCameraReady();
  nativeView.onMountError({ nativeEvent: { message: 'In use' } });
  expect([onReady.mock.calls.length, onFailure.mock.calls.length]).toEqual([1, 1]);

  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValueOnce({ uri: 'file:///1.jpg' })
    .mockResolvedValueOnce(undefined);
  expect(await shutter.current.takePhoto()).toBe('file:///1.jpg');
  await expect(shutter.current.takePhoto()).rejects.toThrow('no photo');
});
