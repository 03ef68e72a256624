import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playAnswerHaptic(isCorrect: boolean): void {
  if (Platform.OS === 'ios') {
    void impactAsync(isCorrect ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium);
  } else {
    // Unlike impactAsync, this call needs no VIBRATE permission. Both constants exist on every API level.
    void performAndroidHapticsAsync(isCorrect ? AndroidHaptics.Virtual_Key : AndroidHaptics.Long_Press);
  }
}
