import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";

/** Cached in memory only, so that deleting the file leaves no copy on the phone. */
export function PhotoImage(props: ImageProps): ReactNode {
  return <Image cachePolicy="memory" accessibilityLabel="" {...props} />;
}
