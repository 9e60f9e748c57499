import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Screen } from "@/components/ui/Screen";

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      hasBackButton={false}
      footer={<Button label={t("common.retry")} icon="refresh" onPress={retry} />}
    >
      <IllustratedState
        scene="error"
        title={t("common.renderError.title")}
        message={t("common.renderError.message")}
      />
    </Screen>
  );
}
