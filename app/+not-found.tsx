import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Screen } from "@/components/ui/Screen";
import { useSession } from "@/stores/session";

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const startPath = useSession().status === "signedIn" ? "/" : "/sign-in";
  return (
    <Screen
      hasBackButton={false}
      footer={
        <Button label={t("common.notFound.action")} onPress={() => router.dismissTo(startPath)} />
      }
    >
      <IllustratedState
        scene="signpost"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      />
    </Screen>
  );
}
