import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SummaryTile } from "@/components/home/SummaryTile";
import { IconTile } from "@/components/ui/IconTile";
import { useUnreadCount } from "@/hooks/useMessages";

export function MessagesTile(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <SummaryTile
      title={t("messages.title")}
      subtitle={count > 0 ? t("messages.unreadCount", { count }) : t("messages.noneUnread")}
      leading={<IconTile icon="chatbubbles-outline" tone="info" />}
      onPress={() => router.navigate("/messages")}
    />
  );
}
