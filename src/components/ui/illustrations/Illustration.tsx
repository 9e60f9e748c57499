import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import { colors, tones } from "@/theme";

import { SCENES } from "./scenes";

const BADGES = {
  success: { tone: tones.success, path: "M-8 0l6 6 10-12" },
  waiting: { tone: tones.warning, path: "M0-9V0l7 5" },
  failure: { tone: tones.danger, path: "M-6-6l12 12M6-6L-6 6" },
  warning: { tone: tones.warning, path: "M0-8v9M0 8v.1" },
};

export interface IllustrationProps {
  scene: keyof typeof SCENES;
  badge?: keyof typeof BADGES;
  width?: number;
}

export function Illustration({ scene, badge, width = 180 }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 140) / 180} viewBox="0 0 180 140">
        <Ellipse cx={90} cy={70} rx={84} ry={66} fill={tones.teal.background} />
        {SCENES[scene]}
        {badge && (
          <G transform="translate(146 30)">
            <Circle
              r={20}
              fill={BADGES[badge].tone.background}
              stroke={colors.white}
              strokeWidth={3}
            />
            <Path
              d={BADGES[badge].path}
              fill="none"
              stroke={BADGES[badge].tone.foreground}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        )}
      </Svg>
    </View>
  );
}
