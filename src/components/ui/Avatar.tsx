import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getInitials } from "@/lib/assignment/names";
import { colors, radii, sizes, tones } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  solid: { foreground: colors.white, background: colors.primary },
  tinted: tones.teal,
};

interface AvatarProps {
  /** Without a name, the avatar shows an icon. */
  name: string | undefined;
  size?: number;
  variant?: keyof typeof VARIANTS;
}

export function Avatar({
  name,
  size = sizes.iconTile,
  variant = "tinted",
}: AvatarProps): ReactNode {
  const { foreground, background } = VARIANTS[variant];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      {name ? (
        <Text
          allowFontScaling={false}
          weight="semibold"
          color={foreground}
          style={{ fontSize: Math.round(size * 0.35), lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
