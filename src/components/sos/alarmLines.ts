import type { TFunction } from "i18next";

import type { IconName } from "@/components/ui/Icon";
import type { AlarmProgress } from "@/hooks/useAlarmProgress";
import type { Formatters } from "@/lib/i18n/formatters";

const JUST_NOW_SEC = 2;
/** A position that was this old when it was sent names its own time. */
const OLD_POSITION_MS = 60_000;

export interface AlarmLine {
  icon: IconName;
  title: string;
  detail?: string;
}

export interface AlarmWarning extends AlarmLine {
  /** The Permissions check can fix it. */
  isAboutPermission?: boolean;
}

interface Wording {
  t: TFunction;
  formatters: Formatters;
  now: number;
}

function describeDelivery({ alarm }: AlarmProgress, { t, formatters }: Wording): AlarmLine {
  if (alarm.acknowledgedAt === null) {
    const detail = t("sos.delivery.sendingDetail");
    return { icon: "time", title: t("sos.delivery.sending"), detail };
  }
  const detail = t("sos.delivery.receivedAt", {
    moment: formatters.formatMoment(alarm.acknowledgedAt),
  });
  return { icon: "checkmark-circle", title: t("sos.delivery.received"), detail };
}

function formatPosition(
  { lat, lng, accuracyM }: { lat: number; lng: number; accuracyM?: number | null },
  t: TFunction,
): string {
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  if (typeof accuracyM !== "number") return coordinates;
  return `${coordinates} · ${t("sos.location.accuracy", { metres: Math.round(accuracyM) })}`;
}

function formatSentAge(ageMs: number, t: TFunction): string {
  const seconds = Math.floor(ageMs / 1000);
  if (seconds < JUST_NOW_SEC) return t("sos.location.sentNow");
  if (seconds < 60) return t("sos.location.sentSeconds", { count: seconds });
  return t("sos.location.sentMinutes", { count: Math.floor(seconds / 60) });
}

function describeLocation(progress: AlarmProgress, wording: Wording): AlarmLine | null {
  const { t, formatters, now } = wording;
  const { lastSentPoint, lastSentAt } = progress.alarm;
  const icon = "location";
  if (lastSentPoint && lastSentAt !== null) {
    const capturedAt = Date.parse(lastSentPoint.capturedAt);
    const parts = [formatPosition(lastSentPoint, t)];
    if (lastSentAt - capturedAt >= OLD_POSITION_MS) {
      parts.push(t("sos.location.old", { time: formatters.formatTime(capturedAt) }));
    }
    return { icon, title: formatSentAge(now - lastSentAt, t), detail: parts.join(" · ") };
  }
  if (progress.isLocationOff) return null;
  if (progress.latestFix) {
    return { icon, title: t("sos.location.unsent"), detail: formatPosition(progress.latestFix, t) };
  }
  return { icon, title: t("sos.location.searching"), detail: t("sos.location.searchingDetail") };
}

function describeRecording(progress: AlarmProgress, { t }: Wording): AlarmLine | null {
  const { audioStatus, isRecordingVideo } = progress;
  const staysOpen = t("sos.recording.staysOpen");
  if (audioStatus === "recording" || audioStatus === "foregroundOnly") {
    const title = t(isRecordingVideo ? "sos.recording.soundAndVideo" : "sos.recording.sound");
    const detail = audioStatus === "recording" ? t("sos.recording.continues") : staysOpen;
    return { icon: "mic", title, detail };
  }
  if (audioStatus === "starting") return { icon: "mic", title: t("sos.recording.starting") };
  if (!isRecordingVideo) return null;
  return { icon: "videocam", title: t("sos.recording.video"), detail: staysOpen };
}

function formatClipCounts(sentCount: number, waitingCount: number, t: TFunction): string {
  const sent = t("sos.uploads.sent", { count: sentCount });
  if (waitingCount === 0) return sentCount === 0 ? t("sos.uploads.none") : sent;
  if (sentCount === 0) return t("sos.uploads.waiting", { count: waitingCount });
  return t("sos.uploads.sentAndWaiting", { sent, waitingCount });
}

function describeUploads(progress: AlarmProgress, wording: Wording): AlarmLine | null {
  const { t } = wording;
  const { sentClipCount } = progress.alarm;
  const { waitingCount, failedCount } = progress.clips;
  const hasClips = sentClipCount + waitingCount + failedCount > 0;
  if (!hasClips && describeRecording(progress, wording) === null) return null;
  const line = {
    icon: "cloud-upload",
    title: formatClipCounts(sentClipCount, waitingCount, t),
  } as const;
  if (failedCount > 0) return { ...line, detail: t("sos.uploads.failed", { count: failedCount }) };
  const isAllSent = sentClipCount > 0 && waitingCount === 0;
  return isAllSent ? line : { ...line, detail: t("sos.uploads.detail") };
}

/** What the alarm is doing. No line claims more than the server or the recorder has confirmed. */
export function listAlarmLines(progress: AlarmProgress, wording: Wording): AlarmLine[] {
  return [describeDelivery, describeLocation, describeRecording, describeUploads]
    .map((describe) => describe(progress, wording))
    .filter((line) => line !== null);
}

function getAudioWarning({ audioStatus }: AlarmProgress, t: TFunction): AlarmWarning | false {
  if (audioStatus === "starting" || audioStatus === "recording") return false;
  const title = t(`sos.recording.${audioStatus}`);
  if (audioStatus === "noPermission") return { icon: "mic-off", title, isAboutPermission: true };
  const icon = audioStatus === "interrupted" ? "mic-off" : "warning";
  return { icon, title, detail: t(`sos.recording.${audioStatus}Detail`) };
}

function getVideoWarning(progress: AlarmProgress, t: TFunction): AlarmWarning | false {
  const icon = "videocam-off";
  if (progress.isCameraOff)
    return { icon, title: t("sos.recording.noCamera"), isAboutPermission: true };
  // The audio's warning about full storage covers the video too.
  if (!progress.isVideoOutOfSpace || progress.audioStatus === "storageFull") return false;
  return {
    icon,
    title: t("sos.recording.videoPaused"),
    detail: t("sos.recording.videoPausedDetail"),
  };
}

/** What the alarm cannot do, the most serious first. */
export function listAlarmWarnings(progress: AlarmProgress, t: TFunction): AlarmWarning[] {
  const { alarm, isOnline, isLocationOff } = progress;
  const warnings: (AlarmWarning | false)[] = [
    isLocationOff && { icon: "location", title: t("sos.location.off"), isAboutPermission: true },
    alarm.acknowledgedAt !== null &&
      !isOnline && {
        icon: "cloud-offline",
        title: t("sos.delivery.offline"),
        detail: t("sos.delivery.offlineDetail"),
      },
    getAudioWarning(progress, t),
    getVideoWarning(progress, t),
  ];
  return warnings.filter((warning) => warning !== false);
}
