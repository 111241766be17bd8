import { AppState } from 'react-native';

import { deviceAppLifecycle } from './app-lifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the native status %s as %s', (nativeStatus, expectedStatus) => {
  const listener = jest.fn();
  deviceAppLifecycle.addStatusListener(listener);
  AppState.addEventListener.mock.lastCall[1](nativeStatus);
  expect(listener.mock.calls).toEqual([[expectedStatus]]);
});
