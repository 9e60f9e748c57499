import { createContext, type ReactNode } from "react";

const MAX_PINNED_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the font scale of an area that does not scroll, so that the content keeps its room. */
export function PinnedTextArea({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
