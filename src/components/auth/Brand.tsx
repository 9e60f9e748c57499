import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { colors, spacing } from "@/theme";

/** The mark, drawn as in assets/mark.svg, beside the app's name. */
export function Brand(): ReactNode {
  return (
    <View style={styles.brand}>
      <Svg aria-hidden width={48} height={48} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={28} fill={colors.primary} />
        <Path
          d="M13 48c8-15 20-23 35-23s27 8 35 23c-8 15-20 23-35 23s-27-8-35-23z"
          fill={colors.cream}
        />
        <Circle cx={48} cy={48} r={16} fill={colors.navy} />
        <Path
          d="M40.5 48.5l5.5 5.5 10-11"
          fill="none"
          stroke={colors.cream}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="title">Pollpost</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
