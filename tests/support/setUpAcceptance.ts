import 'react-native-gesture-handler/jestSetup';

// `renderRouter` turns fake timers on, under which the next test's import would never yield back.
beforeEach(() => {
  jest.useRealTimers();
});
