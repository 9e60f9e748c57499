import type { LocalNotification, Notifications } from "@/lib/device/notifications";
import { listForms } from "@/lib/forms/storage";
import { getFormatters } from "@/lib/i18n/formatters";
import { i18n } from "@/lib/i18n/i18n";
import { runDetached } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { listReports } from "@/lib/reports/storage";
import { createSerialRunner } from "@/lib/serialRunner";

import { planReminders, type Reminder } from "./plan";

const ID_PREFIX = "report-reminder:";

interface ScheduledReminder {
  notification: LocalNotification;
  deviceTime: number;
}

function buildNotification(context: ObserverContext, { kind, form }: Reminder): LocalNotification {
  const { formatClockTime, formatDuration } = getFormatters(context);
  // The text is written days ahead, so it names no day.
  const values = {
    time: formatClockTime(form.closesAt),
    duration: formatDuration(form.closesAt - form.opensAt),
  };
  return {
    id: `${ID_PREFIX}${kind}:${form.id}`,
    channel: "reminders",
    title: form.title,
    body: i18n.t(`reports.reminders.${kind}`, values),
    data: { type: "reminder", formId: form.id },
  };
}

function buildSchedule(context: ObserverContext): ScheduledReminder[] {
  const { database, serverClock } = context;
  const submittedReports = listReports(database).filter(({ submittedAt }) => submittedAt !== null);
  const unsentForms = listForms(database).filter(
    ({ id }) => !submittedReports.some(({ formId }) => formId === id),
  );
  const offsetMs = serverClock.convertDeviceTime(0);
  return planReminders(unsentForms, serverClock.getTime()).map((reminder) => ({
    notification: buildNotification(context, reminder),
    // The operating system fires by the phone's own clock, which may be wrong.
    deviceTime: reminder.time - offsetMs,
  }));
}

async function replaceSchedule(
  notifications: Notifications,
  schedule: ScheduledReminder[],
): Promise<void> {
  const plannedIds = schedule.map(({ notification }) => notification.id);
  for (const id of await notifications.getScheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !plannedIds.includes(id)) await notifications.cancel(id);
  }
  for (const { notification, deviceTime } of schedule) {
    await notifications.schedule(notification, deviceTime);
  }
}

/**
 * Keeps the phone's scheduled reminders in step with the forms, the reports, the clock offset and
 * the language. Returns the function that cancels them all.
 */
export function startReminders(context: ObserverContext): () => void {
  let isStopped = false;
  let appliedJson: string | undefined;

  const applySchedule = createSerialRunner(async () => {
    const schedule = isStopped ? [] : buildSchedule(context);
    const json = JSON.stringify(schedule);
    if (json === appliedJson) return;
    appliedJson = undefined;
    await replaceSchedule(context.services.notifications, schedule);
    appliedJson = json;
  });

  function updateReminders(): void {
    runDetached("Scheduling reminders", applySchedule());
  }

  const unsubscribe = context.changes.subscribe((topics) => {
    if (topics.has("reports") || topics.has("assignment")) updateReminders();
  });
  i18n.on("languageChanged", updateReminders);
  updateReminders();

  return () => {
    isStopped = true;
    unsubscribe();
    i18n.off("languageChanged", updateReminders);
    updateReminders();
  };
}
