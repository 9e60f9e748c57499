import { useWindowDimensions } from "react-native";

const MAX_INLINE_FONT_SCALE = 1.3;

/** True when two columns of text, which fit even the smallest phone at normal size, must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
