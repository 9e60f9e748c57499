import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FailureBanner } from "@/components/auth/FailureBanner";
import { FormTextField } from "@/components/auth/FormTextField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { goBack } from "@/components/ui/goBack";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Illustration } from "@/components/ui/illustrations/Illustration";
import { Screen } from "@/components/ui/Screen";
import { Subtitle } from "@/components/ui/Subtitle";
import { Text } from "@/components/ui/Text";
import { useResetForm } from "@/hooks/useAccountForms";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { spacing } from "@/theme";

export default function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { login = "" } = useLocalSearchParams<{ login?: string }>();
  const { form, result, submit } = useResetForm(login);
  const { isSubmitting } = useFormState({ control: form.control });

  if (result === "sent") {
    return (
      <Screen footer={<Button label={t("auth.reset.backToSignIn")} onPress={goBack} />}>
        <IllustratedState
          scene="mail"
          badge="success"
          title={t("auth.reset.sentTitle")}
          message={t("auth.reset.sentMessage")}
        >
          <Banner tone="info" icon="information-circle" title={t("auth.reset.noEmail")} />
        </IllustratedState>
      </Screen>
    );
  }

  const failure = result === "offline" || result === "tooManyAttempts" ? result : "serverError";
  return (
    <Screen
      title={t("auth.reset.title")}
      gap={spacing.md}
      footer={<Button label={t("auth.reset.send")} isLoading={isSubmitting} onPress={submit} />}
    >
      {!isNarrow && (
        <View style={styles.illustration}>
          <Illustration scene="mail" />
        </View>
      )}
      <Subtitle>{t("auth.reset.introduction")}</Subtitle>
      <FormTextField
        control={form.control}
        name="login"
        label={t("auth.login")}
        invalidMessage={t("auth.loginRequired")}
        icon="id-card-outline"
        autoComplete="username"
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={isSubmitting ? undefined : submit}
      />
      {result && (
        <FailureBanner
          failure={failure}
          title={failure === "offline" ? t("auth.reset.offline") : undefined}
        />
      )}
      <Text variant="caption" isMuted>
        {t("auth.reset.noEmail")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: "center", marginVertical: spacing.xs },
});
