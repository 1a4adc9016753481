import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { DeviceWebPage } from './DeviceWebPage';

// The library's own JavaScript runs, down to its native view and module.
const mockDecide = jest.fn();
jest.unmock('react-native-webview');
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: {},
}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (allowed) => mockDecide(allowed),
}));

const html = '<p>A page</p>';
const nativeView = () => screen.getByLabelText('Answer');

beforeEach(() => void render(<DeviceWebPage html={html} label="Answer" />));

test('the page comes from memory, and leads to no other page or app', () => {
  expect(nativeView().props.newSource).toEqual({ html });
  for (const url of ['about:blank', 'https://viewer.example.com/?file=1', 'intent://view'])
    nativeView().props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 1 } });

  expect(mockDecide.mock.calls.flat()).toEqual([true, false, false]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a web view that the system ended is replaced', () => {
  const ended = nativeView();
  const event = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';
  act(() => ended.props[event]({ nativeEvent: {} }));

  expect(nativeView() === ended).toBe(false);
  expect(nativeView().props.newSource).toEqual({ html });
});
