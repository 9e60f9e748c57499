import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useServerTime } from "@/hooks/useServerTime";
import { splitDuration } from "@/lib/i18n/durations";
import { colors, textVariants } from "@/theme";

import { Text } from "./Text";

interface CountdownProps {
  /** Precedes the figures, as in "Opens in". */
  label: string;
  endTime: number;
  color?: string;
}

/** Shows "Opens in 17 min 42 s". Only this component renders each second. */
export function Countdown({ label, endTime, color = colors.primary }: CountdownProps): ReactNode {
  const { t } = useTranslation();
  const parts = splitDuration(endTime - useServerTime());
  const isNarrow = useIsNarrow();
  return (
    <Text
      role="timer"
      variant="figure"
      color={color}
      maxFontSizeMultiplier={1.4}
      style={isNarrow && styles.narrowFigure}
    >
      <Text variant="label" weight="regular" isMuted style={styles.nestedText}>
        {`${label} `}
      </Text>
      {parts.map(({ unit, value }) => (
        <Fragment key={unit}>
          {value}
          <Text weight="semibold" color={color} style={styles.nestedText}>
            {`\u00A0${t(`common.units.${unit}`)} `}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  narrowFigure: { fontSize: 26 },
  // On a phone, the smaller line height of nested text would clip the large figures.
  nestedText: { lineHeight: textVariants.figure.lineHeight },
});
