import type { ReactNode } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { type Refresh, useScreenScroll } from "./useScreenScroll";

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** Turns pull to refresh on. */
  refresh?: Refresh;
  /** The space between items. */
  gap?: number;
  list: FlatListProps<Item>;
}

/** A screen whose content is one virtualised list. */
export function ListScreen<Item>({
  refresh,
  gap = 0,
  list,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const { isScrolled, scrollProps } = useScreenScroll(refresh, gap);
  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled}>
      <FlatList {...scrollProps} {...list} />
    </ScreenFrame>
  );
}
