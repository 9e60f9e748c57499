import { type ReactNode, use } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconProps } from "./Icon";
import { MaxFontScaleContext } from "./PinnedTextArea";

/** A larger icon would take too much width from its text. */
const MAX_ICON_SCALE = 1.4;

/** An icon beside text. It grows with the font scale, and is centred on one line of that text. */
export function InlineIcon({ size = 20, ...props }: IconProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, use(MaxFontScaleContext) ?? fontScale);
  return (
    <View style={[styles.line, { minHeight: size * textScale }]}>
      <Icon {...props} size={size * Math.min(textScale, MAX_ICON_SCALE)} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: "center" } });
