import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { logError } from "@/lib/log";
import { pullMessages } from "@/lib/messages/pull";
import { markMessageRead } from "@/lib/messages/readMarks";
import {
  countUnreadMessages,
  findMessage,
  listMessages,
  type Message,
  type MessageSummary,
} from "@/lib/messages/storage";
import { useObserver } from "@/stores/session";

import { useLocalQuery } from "./useLocalQuery";

export function useMessages(): MessageSummary[] {
  return useLocalQuery({
    key: ["messages", "list"],
    topics: ["messages"],
    read: ({ database }) => listMessages(database),
  });
}

export function useUnreadCount(): number {
  return useLocalQuery({
    key: ["messages", "unreadCount"],
    topics: ["messages"],
    read: ({ database }) => countUnreadMessages(database),
  });
}

type OpenedMessage =
  { state: "ready"; message: Message } | { state: "loading" | "failed" | "missing"; retry(): void };

/** Marks a message read, and first downloads it if its notification arrived ahead of it. */
export function useOpenedMessage(messageId: string): OpenedMessage {
  const observer = useObserver();
  const message = useLocalQuery({
    key: ["messages", "detail", messageId],
    topics: ["messages"],
    read: ({ database }) => findMessage(database, messageId),
  });
  const download = useQuery({
    queryKey: [observer.observerId, "messages", "download", messageId],
    queryFn: () => pullMessages(observer).then(() => findMessage(observer.database, messageId)),
    enabled: message === null,
    networkMode: "always",
    gcTime: 0,
    retry: false,
  });

  const isUnread = message?.readAt === null;
  useEffect(() => {
    if (!isUnread) return;
    try {
      markMessageRead(observer, messageId);
    } catch (error) {
      // With storage full the message must still show. It stays unread.
      logError(`Marking messageId=${messageId} read`, error);
    }
  }, [observer, messageId, isUnread]);

  const shownMessage = message ?? download.data;
  if (shownMessage) return { state: "ready", message: shownMessage };
  const retry = (): void => void download.refetch();
  if (download.isFetching) return { state: "loading", retry };
  return { state: download.isError ? "failed" : "missing", retry };
}
