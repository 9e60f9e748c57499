import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, type Tone, tones } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = "teal",
  size = sizes.iconTile,
  isRound,
}: IconTileProps): ReactNode {
  const { foreground, background } = tones[tone];
  const borderRadius = isRound ? radii.pill : size / 3;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
