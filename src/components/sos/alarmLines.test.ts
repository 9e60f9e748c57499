import type { AlarmProgress } from "@/hooks/useAlarmProgress";
import { createFormatters } from "@/lib/i18n/formatters";
import { i18n } from "@/lib/i18n/i18n";
import { createAlarm } from "@/lib/sos/rules";

import { listAlarmLines, listAlarmWarnings } from "./alarmLines";

const NOW = Date.parse("2027-03-14T10:45Z");
const POINT = { id: "1", lat: 44.8125, lng: 20.4612, accuracyM: 8.2 };
const t = i18n.getFixedT("en");
const formatters = createFormatters({ language: "en", timeZone: "UTC", currentTime: NOW });

function createProgress(changes = {}, alarmChanges = {}): AlarmProgress {
  return {
    alarm: { ...createAlarm("1", NOW), state: "active", acknowledgedAt: NOW, ...alarmChanges },
    isOnline: true,
    isLocationOff: false,
    latestFix: null,
    audioStatus: "recording",
    isCameraOff: false,
    isRecordingVideo: true,
    isVideoOutOfSpace: false,
    clips: { waitingCount: 0, failedCount: 0 },
    ...changes,
  };
}

const getLines = (progress) => listAlarmLines(progress, { t, formatters, now: NOW });
const getTitles = (lines) => lines.map(({ title }) => title);

test("a sent location gives its age and its position", () => {
  const lastSentPoint = { ...POINT, capturedAt: "2027-03-14T10:44:50Z" };
  expect(getLines(createProgress({}, { lastSentPoint, lastSentAt: NOW - 6_000 }))[1]).toMatchObject(
    {
      title: "Location sent 6 seconds ago",
      detail: "44.81250, 20.46120 · within 8 m",
    },
  );
});

test("S8: an old position names its own time", () => {
  const lastSentPoint = { ...POINT, capturedAt: "2027-03-14T10:05Z" };
  const lines = getLines(createProgress({}, { lastSentPoint, lastSentAt: NOW }));
  expect(lines[1].detail).toContain("position from 10:05");
});

test("a fix that the server does not have is not shown as sent", () => {
  expect(getLines(createProgress({ latestFix: POINT }))[1].title).toBe("Location not sent yet");
});

test("S4: no line claims sound while it is interrupted", () => {
  const lines = getLines(createProgress({ audioStatus: "interrupted" }));
  expect(lines[2].title).toBe("Recording video without sound");
});

test("the queue counts sent and waiting recordings", () => {
  const progress = createProgress({ clips: { waitingCount: 1 } }, { sentClipCount: 5 });
  expect(getLines(progress)[3].title).toBe("5 recordings sent, 1 waiting");
});

test("the queue promises no upload while no recording waits", () => {
  const progress = createProgress({}, { sentClipCount: 5 });
  expect(getLines(progress)[3]).toEqual({ icon: "cloud-upload", title: "5 recordings sent" });
});

test.each([
  [{}, []],
  [{ isLocationOff: true }, ["Location off – tell the team where you are"]],
  [{ isOnline: false }, ["No connection now"]],
  [{ isCameraOff: true }, ["Camera off – no video is recorded"]],
  [{ audioStatus: "noPermission" }, ["Microphone off – no sound is recorded"]],
  [{ audioStatus: "foregroundOnly" }, ["Sound stops if you lock the phone"]],
  [{ audioStatus: "interrupted" }, ["Sound is not being recorded"]],
  [{ audioStatus: "storageFull" }, ["Phone storage is full – recording is off"]],
  [{ isVideoOutOfSpace: true }, ["Storage is nearly full – video is paused"]],
  [
    { isVideoOutOfSpace: true, audioStatus: "storageFull" },
    ["Phone storage is full – recording is off"],
  ],
])("the warnings for %j are %j", (changes, expectedTitles) => {
  expect(getTitles(listAlarmWarnings(createProgress(changes), t))).toEqual(expectedTitles);
});

test("no line promises uploads while nothing is or was recorded", () => {
  const progress = createProgress({ audioStatus: "storageFull", isRecordingVideo: false });

  expect(getTitles(getLines(progress))).not.toContain("No recordings sent yet");
});
