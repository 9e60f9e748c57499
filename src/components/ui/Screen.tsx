import { type ReactNode, type Ref, useState } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { sizes, spacing } from "@/theme";

import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { type Refresh, useScreenScroll } from "./useScreenScroll";

/** The scroll view measures from the caret, below which lie the rest of the field and its error. */
const CARET_CLEARANCE = sizes.control;
const FULL_SCREEN_SCROLL_PROPS = { scrollEnabled: false, contentContainerStyle: { flexGrow: 1 } };

interface ScreenProps extends ScreenFrameProps {
  /** Turns pull to refresh on. */
  refresh?: Refresh;
  /** The space between children. */
  gap?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Gives the children the whole display, without mounting them again. They must then show SOS. */
  isFullScreen?: boolean;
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
  const [footerOverlap, setFooterOverlap] = useState(0);
  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled} onKeyboardOverlapChange={setFooterOverlap}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerOverlap + CARET_CLEARANCE}
        {...scrollProps}
        {...(frameProps.isFullScreen && FULL_SCREEN_SCROLL_PROPS)}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
