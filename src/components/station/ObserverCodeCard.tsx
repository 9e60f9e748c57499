import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import type { Assignment } from "@/lib/assignment/assignment";
import { colors, radii, spacing } from "@/theme";

const MAX_ENLARGED_QR_SIZE = 260;

export function ObserverCodeCard({ observer }: { observer: Assignment["observer"] }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { observerCode, fullName } = observer;
  const title = t("station.code.title");
  // Spaces make a screen reader spell the code out.
  const spokenCode = [...observerCode].join(" ");

  return (
    <>
      <Touchable
        aria-label={`${title}, ${spokenCode}`}
        accessibilityHint={t("station.code.enlarge")}
        onPress={() => setIsEnlarged(true)}
        style={styles.card}
      >
        <View style={styles.text}>
          <Text variant="overline" color={colors.accentLight}>
            {title}
          </Text>
          <Text
            variant="figure"
            color={colors.white}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isNarrow ? styles.narrowCode : styles.code}
          >
            {observerCode}
          </Text>
          <Text variant="caption" color={colors.border}>
            {t("station.code.enlarge")}
          </Text>
        </View>
        <View style={styles.qrFrame}>
          <QRCode value={observerCode} size={isNarrow ? 60 : 76} color={colors.navy} />
        </View>
      </Touchable>
      <Sheet isOpen={isEnlarged} onClose={() => setIsEnlarged(false)} title={title}>
        <View style={styles.enlarged}>
          <View accessible role="img" aria-label={t("station.code.qr")} style={styles.enlargedQr}>
            <QRCode
              value={observerCode}
              size={Math.min(MAX_ENLARGED_QR_SIZE, 0.28 * height)}
              color={colors.navy}
            />
          </View>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit style={styles.enlargedCode}>
            {observerCode}
          </Text>
          <Text isMuted isCentered>
            {fullName}
          </Text>
        </View>
        <Button
          label={t("common.close")}
          variant="secondary"
          onPress={() => setIsEnlarged(false)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: 14,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.navy,
  },
  text: { flex: 1, gap: 2 },
  code: { fontSize: 30, lineHeight: 38, letterSpacing: 1.5 },
  narrowCode: { fontSize: 24, lineHeight: 32, letterSpacing: 1 },
  qrFrame: { padding: spacing.xs, borderRadius: spacing.sm, backgroundColor: colors.white },
  enlarged: { alignItems: "center", gap: spacing.xxs, paddingBottom: spacing.xs },
  enlargedQr: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  enlargedCode: { letterSpacing: 3 },
});
