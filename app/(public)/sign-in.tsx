import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Brand } from "@/components/auth/Brand";
import { CoordinatorNote } from "@/components/auth/CoordinatorNote";
import { SessionNotice } from "@/components/auth/SessionNotice";
import { SignInForm } from "@/components/auth/SignInForm";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { gradients, sizes, spacing } from "@/theme";

import { TeamContact } from "@/components/sos/TeamContact";

/** Keeps the Sign in button above the keyboard while the password has the focus. */
const KEYBOARD_OFFSET = 2 * sizes.control;

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  return (
    <LinearGradient {...gradients.screen} style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.content}>
          <Brand />
          <View style={[styles.introduction, !isNarrow && styles.spaced]}>
            <Text role="heading" variant={isNarrow ? "title" : "display"}>
              {t("auth.welcome")}
            </Text>
            <Text isMuted>{t("auth.introduction")}</Text>
          </View>
          <SessionNotice />
          <TeamContact />
          <SignInForm />
        </View>
        <CoordinatorNote />
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  introduction: { gap: spacing.xs },
  spaced: { marginTop: spacing.lg },
});
