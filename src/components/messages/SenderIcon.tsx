import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import type { Message } from "@/lib/messages/storage";

const SENDER_ICONS = {
  coordinator: { icon: "person", tone: "teal" },
  organisation: { icon: "megaphone", tone: "info" },
} as const;

export function SenderIcon({ sender }: { sender: Message["sender"] }): ReactNode {
  return <IconTile isRound {...SENDER_ICONS[sender]} />;
}
