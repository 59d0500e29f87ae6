import * as Haptics from 'expo-haptics';

export const tapFeedback = () => Haptics.selectionAsync();

export const successFeedback = () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
