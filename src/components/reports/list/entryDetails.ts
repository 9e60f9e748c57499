import type { TFunction } from "i18next";

import { getGraceEnd } from "@/lib/forms/windows";
import type { Formatters } from "@/lib/i18n/formatters";
import { getEntryState, type ReportEntry, type SubmittedEntry } from "@/lib/reports/entries";

interface TextTools extends Formatters {
  t: TFunction;
}

function describeDelivery({ report, delivery }: SubmittedEntry, tools: TextTools): string[] {
  const { t, formatMoment } = tools;
  const { state, photoCount, sentPhotoCount, isServerBusy } = delivery;
  if (report.serverAck === null || report.receivedAt === null) {
    if (state === "sending" || state === "failed" || state === "stopped") {
      return [t(`reports.details.${state}`)];
    }
    return [t(isServerBusy ? "reports.details.serverBusy" : "reports.willSend")];
  }
  return [
    t("reports.details.received", { moment: formatMoment(report.receivedAt) }),
    sentPhotoCount < photoCount
      ? t("reports.photosSent", { sentCount: sentPhotoCount, count: photoCount })
      : t("reports.details.receipt", { serverAck: report.serverAck }),
  ];
}

function describeWindow(entry: ReportEntry, now: number, tools: TextTools): string[] {
  const { t, formatMoment, formatDuration } = tools;
  const { form } = entry;
  const progress = entry.kind === "draft" ? [t("reports.progress", { ...entry.progress })] : [];
  switch (getEntryState(entry, now)) {
    case "upcoming":
      return [t("reports.details.opensIn", { duration: formatDuration(form.opensAt - now) })];
    case "grace":
      return [
        t("reports.details.sendWithin", { duration: formatDuration(getGraceEnd(form) - now) }),
      ];
    case "missed":
      return [
        t("reports.details.closed", { moment: formatMoment(form.closesAt) }),
        ...(entry.kind === "draft" ? [t("reports.details.draftKept")] : []),
      ];
    default:
      if (form.isRepeatable) return progress;
      return [
        ...progress,
        t("reports.details.closesIn", { duration: formatDuration(form.closesAt - now) }),
      ];
  }
}

/** Returns the line below an entry's title, such as "Received at 11:09 · 1 of 2 photos sent". */
export function describeEntry(entry: ReportEntry, now: number, tools: TextTools): string {
  const parts =
    entry.kind === "submitted" ? describeDelivery(entry, tools) : describeWindow(entry, now, tools);
  return parts.join(" · ");
}
