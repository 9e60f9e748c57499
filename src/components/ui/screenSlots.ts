import { createContext, type ReactNode } from "react";

interface ScreenSlots {
  /** At the end of every header. */
  headerAction?: ReactNode;
  /** Above every header. */
  topBar?: ReactNode;
}

/** The signed-in layout fills these with SOS, so that no screen can forget it. */
export const ScreenSlotsContext = createContext<ScreenSlots>({});
