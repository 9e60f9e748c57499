import type { ErrorBoundaryProps } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Screen } from "@/components/ui/Screen";

export function ErrorScreen({
  retry,
  hasBackButton = true,
}: ErrorBoundaryProps & { hasBackButton?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Screen
      isTab={isTab}
      hasBackButton={hasBackButton}
      footer={<Button label={t("common.retry")} icon="refresh" onPress={() => void retry()} />}
    >
      <IllustratedState
        scene="error"
        title={t("common.renderError.title")}
        message={t("common.renderError.message")}
      />
    </Screen>
  );
}
