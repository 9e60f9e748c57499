import type { ReactNode } from "react";

import { useIsNarrow } from "@/hooks/useIsNarrow";

import { Text, type TextProps } from "./Text";

/** The muted text below a `Title`. It is one size smaller where space is short. */
export function Subtitle(props: Omit<TextProps, "variant">): ReactNode {
  return <Text variant={useIsNarrow() ? "label" : "body"} weight="regular" isMuted {...props} />;
}
