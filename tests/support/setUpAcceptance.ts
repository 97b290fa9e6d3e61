import 'react-native-gesture-handler/jestSetup';

import initSqlJs from 'sql.js';

// WebAssembly compiles in real time, which the fake timers of a rendered app do not wait for.
beforeAll(() => initSqlJs());

// `renderRouter` turns fake timers on, under which the next test's import would never yield back.
beforeEach(() => {
  jest.useRealTimers();
});
