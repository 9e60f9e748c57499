export const messages = {
  title: "Messages",
  subtitle: "From your organisation",
  detailTitle: "Message",
  offline: "Offline. New messages may be waiting.",
  unreadCount_one: "{{count, number}} unread",
  unreadCount_other: "{{count, number}} unread",
  noneUnread: "Nothing new",
  new: "New",
  unread: "unread",
  read: "read",
  readAt: "Read · {{time}}",
  senders: {
    coordinator: "Coordinator",
    organisation: "Organisation",
  },
  empty: {
    title: "No messages yet",
    message: "When your coordinator or your organisation writes to you, it appears here.",
  },
  failed: {
    title: "This message is not on your phone yet",
    message: "Check your signal and try again. It opens as soon as it arrives.",
  },
  missing: {
    title: "This message is not in your inbox",
    message: "It may have been sent to someone else who used this phone.",
    action: "See all messages",
  },
} as const;
