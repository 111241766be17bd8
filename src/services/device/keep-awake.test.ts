import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceKeepAwake } from './keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('deactivates the tag that it activated', () => {
  deviceKeepAwake.setKeepAwake(true);
  deviceKeepAwake.setKeepAwake(false);
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['active-timer']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['active-timer']]);
});
