import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { colors } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the text or the control beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
