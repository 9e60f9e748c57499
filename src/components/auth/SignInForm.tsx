import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useSignInForm } from "@/hooks/useAccountForms";
import { spacing } from "@/theme";

import { FormTextField } from "./FormTextField";

export function SignInForm(): ReactNode {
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
      {failure && (
        <Banner
          isAlert
          tone={failure === "offline" ? "warning" : "danger"}
          icon={failure === "offline" ? "cloud-offline-outline" : "alert-circle"}
          title={t(`auth.failures.${failure}.title`)}
          message={t(`auth.failures.${failure}.message`)}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={t(isSubmitting ? "auth.signingIn" : "auth.signIn")}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <Button
          label={t("auth.forgotPassword")}
          variant="link"
          size="medium"
          onPress={openPasswordReset}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  visibilityButton: { marginRight: -spacing.sm },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
