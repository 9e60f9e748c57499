import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Brand } from "@/components/auth/Brand";
import { CoordinatorNote } from "@/components/auth/CoordinatorNote";
import { SignInForm } from "@/components/auth/SignInForm";
import { SignInIntroduction } from "@/components/auth/SignInIntroduction";
import { TeamContact } from "@/components/sos/TeamContact";
import { gradients, sizes, spacing } from "@/theme";

export default function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [submitAreaHeight, setSubmitAreaHeight] = useState(0);

  function handleSubmitAreaLayout(height: number, hasFailure: boolean): void {
    setSubmitAreaHeight(height);
    // On a small phone, a failure appears below the visible area.
    if (hasFailure) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <LinearGradient {...gradients.screen} style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // Keeps Sign in above the keyboard while the password has the focus.
        bottomOffset={sizes.control + submitAreaHeight}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.content}>
          <Brand />
          <SignInIntroduction />
          <TeamContact />
          <SignInForm onSubmitAreaLayout={handleSubmitAreaLayout} />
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
