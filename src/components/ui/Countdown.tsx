import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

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
  return (
    <Text role="timer" variant="figure" color={color}>
      <Text variant="label" weight="regular" isMuted style={INHERITED_LINE_HEIGHT}>
        {`${label} `}
      </Text>
      {parts.map(({ unit, value }) => (
        <Fragment key={unit}>
          {value}
          <Text weight="semibold" color={color} style={INHERITED_LINE_HEIGHT}>
            {`\u00A0${t(`common.units.${unit}`)} `}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

/** On a phone, the line height of nested text would otherwise clip the large figures. */
const INHERITED_LINE_HEIGHT = { lineHeight: textVariants.figure.lineHeight };
