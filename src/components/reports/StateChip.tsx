import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusChip, type StatusChipProps } from "@/components/ui/StatusChip";
import type { EntryState } from "@/lib/reports/entries";

/** `notSent` stands for `missed` on an incident's draft, since no incident is ever due. */
type ChipState = EntryState | "notSent";

const CHIPS: Record<ChipState, Omit<StatusChipProps, "label">> = {
  upcoming: { icon: "lock-closed", tone: "neutral" },
  open: { icon: "play-circle", tone: "teal" },
  draft: { icon: "create", tone: "teal" },
  grace: { icon: "hourglass", tone: "warning" },
  missed: { icon: "close-circle", tone: "neutral" },
  notSent: { icon: "close-circle", tone: "neutral" },
  queued: { icon: "cloud-upload", tone: "warning" },
  sending: { icon: "paper-plane", tone: "info" },
  failed: { icon: "alert-circle", tone: "danger" },
  stopped: { icon: "stop-circle", tone: "neutral" },
  photosPending: { icon: "images", tone: "warning" },
  photosMissing: { icon: "images", tone: "warning" },
  sent: { icon: "checkmark-circle", tone: "success" },
  sentLate: { icon: "time", tone: "success" },
};

export function StateChip({ state }: { state: ChipState }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`reports.states.${state}`)} {...CHIPS[state]} />;
}
