import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../ports';

/** A device that cannot vibrate must not fail the action that asked for the feedback. */
const play = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics: Haptics = {
  tap: () => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: () => play(notificationAsync(NotificationFeedbackType.Warning)),
};
