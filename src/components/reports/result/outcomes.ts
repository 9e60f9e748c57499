import type { TFunction } from "i18next";

import type { IllustrationProps } from "@/components/ui/illustrations/Illustration";
import type { Formatters } from "@/lib/i18n/formatters";
import type { SubmittedEntry } from "@/lib/reports/entries";
import type { reports } from "@/locales/en/reports";

/** By the API's error code. */
const REASONS: Record<string, keyof typeof reports.reasons> = {
  form_not_open: "notOpen",
  form_closed: "closed",
  invalid_values: "invalid",
  invalid_input: "invalid",
  unknown_form: "unknownForm",
  unknown_station: "unknownForm",
  conflict: "conflict",
  file_missing: "fileMissing",
  unsupported_media_type: "badFile",
  body_too_large: "badFile",
};

const RECEIVED_BADGES = {
  sent: "success",
  sentLate: "success",
  photosPending: "waiting",
  photosMissing: "warning",
} as const;

interface Outcome {
  badge: IllustrationProps["badge"];
  title: string;
  message: string;
}

/** Says what has become of a submitted report, and claims nothing that is not yet true. */
export function describeOutcome(
  { form, report, submittedAt, delivery }: SubmittedEntry,
  t: TFunction,
  { formatMoment }: Formatters,
): Outcome {
  const { state, errorCode, isServerBusy } = delivery;
  const reason = t(`reports.reasons.${REASONS[errorCode ?? ""] ?? "other"}`);
  const waitingMessage = t(
    submittedAt < form.closesAt ? "reports.result.waiting" : "reports.result.waitingLate",
    { moment: formatMoment(submittedAt) },
  );

  switch (state) {
    case "queued": {
      const title = t(isServerBusy ? "reports.details.serverBusy" : "reports.willSend");
      return { badge: "waiting", title, message: waitingMessage };
    }
    case "sending":
      return { badge: "waiting", title: t("reports.result.sendingTitle"), message: waitingMessage };
    case "failed": {
      const isPhoto = report.serverAck !== null;
      const title = t(isPhoto ? "reports.result.photoFailedTitle" : "reports.result.failedTitle");
      return { badge: "failure", title, message: reason };
    }
    case "stopped":
      return { badge: "warning", title: t("reports.result.stoppedTitle"), message: reason };
    default:
      return {
        badge: RECEIVED_BADGES[state],
        title: t(`reports.result.${state}.title`),
        message: t(`reports.result.${state}.message`, {
          moment: formatMoment(report.receivedAt ?? submittedAt),
        }),
      };
  }
}
