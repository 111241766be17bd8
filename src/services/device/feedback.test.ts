import { notificationAsync } from 'expo-haptics';

import { deviceFeedback } from './feedback';

jest.mock('react-native', () => ({}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
}));

it('plays the strongest notification haptic for an alert', () => {
  deviceFeedback.playAlertHaptic();
  expect(notificationAsync.mock.calls).toEqual([['error']]);
});
