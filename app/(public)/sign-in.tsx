import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Brand } from "@/components/auth/Brand";
import { CoordinatorNote } from "@/components/auth/CoordinatorNote";
import { SignInForm } from "@/components/auth/SignInForm";
import { SignInIntroduction } from "@/components/auth/SignInIntroduction";
import { TeamContact } from "@/components/sos/TeamContact";
import { gradients, sizes, spacing } from "@/theme";

/** Keeps the Sign in button above the keyboard while the password has the focus. */
const KEYBOARD_OFFSET = 2 * sizes.control;

export default function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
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
          <SignInIntroduction />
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
});
