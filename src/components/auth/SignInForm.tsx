import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useSignInForm } from "@/hooks/useAccountForms";
import { spacing } from "@/theme";

import { FailureBanner } from "./FailureBanner";
import { FormTextField } from "./FormTextField";

interface SignInFormProps {
  /** Receives the height of what lies between the password field and the foot of Sign in. */
  onSubmitAreaLayout(height: number, hasFailure: boolean): void;
}

export function SignInForm({ onSubmitAreaLayout }: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, failure, submit } = useSignInForm();
  const { isSubmitting } = useFormState({ control: form.control });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function openPasswordReset(): void {
    router.push({ pathname: "/reset-password", params: { login: form.getValues("login") } });
  }

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="login"
        label={t("auth.login")}
        invalidMessage={t("auth.loginRequired")}
        icon="id-card-outline"
        autoComplete="username"
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("auth.password")}
        invalidMessage={t("auth.passwordRequired")}
        icon="lock-closed-outline"
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={isSubmitting ? undefined : submit}
        trailing={
          <View style={styles.visibilityButton}>
            <IconButton
              variant="plain"
              icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
              label={t(isPasswordVisible ? "auth.hidePassword" : "auth.showPassword")}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          </View>
        }
      />
      <View
        onLayout={({ nativeEvent }) =>
          onSubmitAreaLayout(nativeEvent.layout.height, failure !== null)
        }
        style={styles.submitArea}
      >
        {failure && <FailureBanner failure={failure} />}
        <Button
          label={t(isSubmitting ? "auth.signingIn" : "auth.signIn")}
          isLoading={isSubmitting}
          onPress={submit}
          style={styles.submitButton}
        />
      </View>
      <Button
        label={t("auth.forgotPassword")}
        variant="link"
        size="medium"
        onPress={openPasswordReset}
        style={styles.resetButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  visibilityButton: { marginRight: -spacing.sm },
  submitArea: { gap: spacing.sm },
  submitButton: { marginTop: spacing.xs },
  resetButton: { marginTop: -spacing.xs },
});
