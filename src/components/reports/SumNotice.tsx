import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InlineIcon } from "@/components/ui/InlineIcon";
import { Text } from "@/components/ui/Text";
import type { SumMismatch } from "@/lib/forms/sumChecks";
import type { Field } from "@/lib/forms/types";
import { radii, spacing, tones } from "@/theme";

const { foreground, background } = tones.warning;

interface SumNoticeProps {
  mismatch: SumMismatch;
  fields: Field[];
  /** Precedes the check's own message. */
  title?: string;
}

/** Shows a failed check's message and both of its totals. */
export function SumNotice({ mismatch, fields, title }: SumNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { check, leftTotal, rightTotal } = mismatch;

  function renderSide(fieldIds: string[], total: number): ReactNode {
    const labels = fields.filter(({ id }) => fieldIds.includes(id)).map(({ label }) => label);
    return (
      <View style={styles.side}>
        <Text variant="caption" color={foreground} style={styles.text}>
          {labels.join(" + ")}
        </Text>
        <Text weight="bold" color={foreground} isTabular>
          {t("reports.number", { value: total })}
        </Text>
      </View>
    );
  }

  return (
    <View accessible style={styles.notice}>
      <View style={styles.header}>
        <InlineIcon name="calculator-outline" color={foreground} />
        <View style={styles.text}>
          {title ? (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" weight={title ? "regular" : "semibold"} color={foreground}>
            {check.message}
          </Text>
        </View>
      </View>
      {renderSide(check.leftFieldIds, leftTotal)}
      {renderSide(check.rightFieldIds, rightTotal)}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: background,
  },
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xs },
  text: { flex: 1 },
  side: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: `${foreground}40`,
  },
});
