import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageListItem } from "@/components/messages/MessageListItem";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { ListScreen } from "@/components/ui/ListScreen";
import { LoadGate } from "@/components/ui/LoadGate";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { useFormatters } from "@/hooks/useFormatters";
import { useMessages, useUnreadCount } from "@/hooks/useMessages";
import { useLoadState, useRefresh } from "@/hooks/useSync";
import { useIsOnline } from "@/stores/connectivity";
import { spacing } from "@/theme";

export default function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const messages = useMessages();
  const count = useUnreadCount();
  const formatters = useFormatters();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const isLoaded = useLoadState("messages") === "ready";

  return (
    <ListScreen
      isTab
      title={t("messages.title")}
      subtitle={count > 0 ? t("messages.unreadCount", { count }) : t("messages.subtitle")}
      refresh={refresh}
      list={{
        data: messages,
        renderItem: ({ item, index }) => (
          <MessageListItem
            message={item}
            previousSentAt={messages[index - 1]?.sentAt}
            nextSentAt={messages[index + 1]?.sentAt}
            formatters={formatters}
          />
        ),
        ListHeaderComponent:
          isLoaded && !isOnline ? <OfflineBanner title={t("messages.offline")} /> : null,
        ListHeaderComponentStyle: { marginBottom: spacing.sm },
        ListEmptyComponent: (
          <LoadGate resource="messages">
            <IllustratedState
              scene="messages"
              title={t("messages.empty.title")}
              message={t("messages.empty.message")}
            />
          </LoadGate>
        ),
      }}
    />
  );
}
