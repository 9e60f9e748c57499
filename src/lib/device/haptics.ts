export type HapticFeedback = "selection" | "impact" | "success" | "warning" | "error";

/** Never throws: a phone without a vibration motor plays nothing. */
export type PlayHaptic = (feedback: HapticFeedback) => void;
