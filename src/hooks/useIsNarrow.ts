import { useWindowDimensions } from "react-native";

const MIN_ROW_WIDTH = 340;

/** True on a small phone or with large text, where content side by side must stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
