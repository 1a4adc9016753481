require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => (props) => props.children);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Only Metro can import the web view's scripts as text.
jest.mock('pdfjs-dist/legacy/build/pdf.min.mjs', () => '');
jest.mock('pdfjs-dist/legacy/build/pdf.worker.min.mjs', () => '');
jest.mock('./src/services/pdf/drawPdf.webview.mjs', () => '');

// Jest has no XMLHttpRequest, so calls to a loopback server go through Node's build of axios.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs');
  axios.defaults.proxy = false;
  return axios;
});
