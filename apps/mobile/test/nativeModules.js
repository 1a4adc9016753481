const EMITTER = { addListener: () => ({ remove: () => {} }), removeListeners: () => {} };

/** Stands in for native code only, so that an Expo library's own JavaScript runs. Call it before loading one. */
export const provideNativeModules = (modules) => {
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  require('expo');
  jest
    .spyOn(require('expo-modules-core'), 'requireNativeModule')
    .mockImplementation((name) => modules[name] ?? EMITTER);
};
