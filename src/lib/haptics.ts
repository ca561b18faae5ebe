import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const haptics = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof haptics): void {
  void haptics[kind]();
}
