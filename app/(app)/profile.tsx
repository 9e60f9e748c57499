import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IdentityCard } from "@/components/profile/IdentityCard";
import { LanguageRow } from "@/components/profile/LanguageRow";
import { PermissionsRow } from "@/components/profile/PermissionsRow";
import { SignOutSheet } from "@/components/profile/SignOutSheet";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/stores/runtime";
import { spacing } from "@/theme";

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen title={t("profile.title")}>
      <IdentityCard />
      <SectionLabel>{t("profile.settings")}</SectionLabel>
      <ListGroup>
        <PermissionsRow />
        <LanguageRow />
      </ListGroup>
      <View style={styles.footer}>
        <Button
          label={t("profile.signOut.action")}
          icon="log-out-outline"
          variant="secondary"
          onPress={() => setIsSignOutOpen(true)}
        />
        <Text variant="caption" isMuted isCentered>
          {t("profile.version", { version: appVersion })}
        </Text>
      </View>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: "auto", paddingTop: spacing.sm },
});
