import * as Haptics from "expo-haptics";

import { runDetached } from "@/lib/log";

import type { HapticFeedback, PlayHaptic } from "../haptics";

const PLAY_FUNCTIONS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const playHaptic: PlayHaptic = (feedback) =>
  runDetached("Playing haptic feedback", PLAY_FUNCTIONS[feedback]());
