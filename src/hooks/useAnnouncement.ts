import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has VoiceOver or TalkBack speak `text`. Unqueued, iOS would cut off the previous announcement. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Has the screen reader speak `text` when it appears or changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
