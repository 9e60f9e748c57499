import type { ReactNode, Ref } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { sizes, spacing } from "@/theme";

import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { type Refresh, useScreenScroll } from "./useScreenScroll";

interface ScreenProps extends ScreenFrameProps {
  /** Turns pull to refresh on. */
  refresh?: Refresh;
  /** The space between children. */
  gap?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen whose content scrolls, and keeps the focused field and its error above the keyboard. */
export function Screen({
  refresh,
  gap = spacing.sm,
  scrollRef,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  const { isScrolled, scrollProps } = useScreenScroll(refresh, gap);
  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled}>
      <KeyboardAwareScrollView ref={scrollRef} bottomOffset={sizes.control} {...scrollProps}>
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
