import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageDetail } from "@/components/messages/MessageDetail";
import { Button } from "@/components/ui/Button";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useOpenedMessage } from "@/hooks/useMessages";

export default function MessageScreen(): ReactNode {
  const { t } = useTranslation();
  const { messageId } = useLocalSearchParams<{ messageId: string }>();
  const opened = useOpenedMessage(messageId);
  return (
    <Screen title={t("messages.detailTitle")}>
      {opened.state === "ready" && <MessageDetail message={opened.message} />}
      {opened.state === "loading" && <Skeleton cardCount={1} />}
      {opened.state === "failed" && (
        <IllustratedState
          scene="offline"
          title={t("messages.failed.title")}
          message={t("messages.failed.message")}
        >
          <Button label={t("common.retry")} icon="refresh" onPress={opened.retry} />
        </IllustratedState>
      )}
      {opened.state === "missing" && (
        <IllustratedState
          scene="messages"
          title={t("messages.missing.title")}
          message={t("messages.missing.message")}
        >
          <Button
            label={t("messages.missing.action")}
            onPress={() => router.dismissTo("/messages")}
          />
        </IllustratedState>
      )}
    </Screen>
  );
}
