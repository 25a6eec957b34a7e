import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** Android 11 added the constants for an outcome. */
const HAS_OUTCOME_EFFECTS = Number(Platform.Version) >= 30;

const EFFECTS = {
  press: AndroidHaptics.Virtual_Key,
  selection: AndroidHaptics.Keyboard_Tap,
  success: HAS_OUTCOME_EFFECTS ? AndroidHaptics.Confirm : AndroidHaptics.Context_Click,
  failure: HAS_OUTCOME_EFFECTS ? AndroidHaptics.Reject : AndroidHaptics.Long_Press,
};

/** Follows the system's touch feedback setting, which `impactAsync` and its like ignore. */
export function playHaptic(effect: keyof typeof EFFECTS): void {
  void performAndroidHapticsAsync(EFFECTS[effect]);
}
