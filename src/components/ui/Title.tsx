import type { ReactNode } from "react";

import { useIsNarrow } from "@/hooks/useIsNarrow";

import { Text, type TextProps } from "./Text";

/** The large heading of a screen or a sheet. It is one size smaller where space is short. */
export function Title(props: Omit<TextProps, "variant">): ReactNode {
  return <Text role="heading" variant={useIsNarrow() ? "heading" : "title"} {...props} />;
}
