import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { Feedback } from '../types';

/** A phone without a vibrator rejects, and the display carries the same information. */
function ignoreRejection(): void {}

export const deviceFeedback: Feedback = {
  playSelectionHaptic: () => void selectionAsync().catch(ignoreRejection),
  playAlertHaptic: () =>
    void notificationAsync(NotificationFeedbackType.Error).catch(ignoreRejection),
  announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
};
