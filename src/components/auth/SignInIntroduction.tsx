import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Subtitle } from "@/components/ui/Subtitle";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useSession } from "@/stores/session";
import { spacing } from "@/theme";

/** A welcome or, if the server ended the session, the reason for being here. */
export function SignInIntroduction(): ReactNode {
  const { t } = useTranslation();
  const { status } = useSession();
  const isNarrow = useIsNarrow();

  if (status === "expired" || status === "disabled") {
    return (
      <Banner
        isAlert
        tone={status === "expired" ? "warning" : "danger"}
        icon={status === "expired" ? "time-outline" : "ban"}
        title={t(`auth.session.${status}.title`)}
        message={t(`auth.session.${status}.message`)}
      />
    );
  }
  return (
    <View style={[styles.welcome, !isNarrow && styles.spaced]}>
      <Text role="heading" variant={isNarrow ? "title" : "display"}>
        {t("auth.welcome")}
      </Text>
      <Subtitle>{t("auth.introduction")}</Subtitle>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.xs },
  spaced: { marginTop: spacing.lg },
});
