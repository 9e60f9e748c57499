import type { LocalNotification, Notifications } from "@/lib/device/notifications";
import { type Form, listForms } from "@/lib/forms/storage";
import { getFormatters } from "@/lib/i18n/formatters";
import { i18n } from "@/lib/i18n/i18n";
import { runDetached } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { getAccess, getAccessStore } from "@/lib/permissions/access";
import { listReports } from "@/lib/reports/storage";
import { createSerialRunner } from "@/lib/serialRunner";

import { listDueReminders, planReminders, type Reminder } from "./plan";

const ID_PREFIX = "report-reminder:";

interface Schedule {
  upcoming: { notification: LocalNotification; deviceTime: number }[];
  /** Android can be late with these, and cancelling one would lose it. */
  dueIds: string[];
}

function getReminderId({ kind, form }: Reminder): string {
  return `${ID_PREFIX}${kind}:${form.id}`;
}

function buildNotification(context: ObserverContext, reminder: Reminder): LocalNotification {
  const { kind, form } = reminder;
  const { formatClockTime, formatDuration } = getFormatters(context);
  // The text is written days ahead, so it names no day.
  const values = {
    time: formatClockTime(form.closesAt),
    duration: formatDuration(form.closesAt - form.opensAt),
  };
  return {
    id: getReminderId(reminder),
    channel: "reminders",
    title: form.title,
    body: i18n.t(`reports.reminders.${kind}`, values),
    data: { type: "reminder", formId: form.id },
  };
}

function listUnsentForms({ database }: ObserverContext): Form[] {
  const submittedReports = listReports(database).filter(({ submittedAt }) => submittedAt !== null);
  return listForms(database).filter(
    ({ id }) => !submittedReports.some(({ formId }) => formId === id),
  );
}

function buildSchedule(context: ObserverContext): Schedule {
  const unsentForms = listUnsentForms(context);
  const now = context.serverClock.getTime();
  const offsetMs = context.serverClock.convertDeviceTime(0);
  return {
    upcoming: planReminders(unsentForms, now).map((reminder) => ({
      notification: buildNotification(context, reminder),
      // The operating system fires by the phone's own clock, which may be wrong.
      deviceTime: reminder.time - offsetMs,
    })),
    dueIds: listDueReminders(unsentForms, now).map(getReminderId),
  };
}

async function replaceSchedule(
  notifications: Notifications,
  { upcoming, dueIds }: Schedule,
): Promise<void> {
  const keptIds = [...dueIds, ...upcoming.map(({ notification }) => notification.id)];
  for (const id of await notifications.getScheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !keptIds.includes(id)) await notifications.cancel(id);
  }
  for (const { notification, deviceTime } of upcoming) {
    await notifications.schedule(notification, deviceTime);
  }
}

/**
 * Keeps the phone's scheduled reminders in step with the forms, the reports, the clock offset,
 * the permission and the language. Returns the function that cancels them all.
 */
export function startReminders(context: ObserverContext): () => void {
  let isStopped = false;
  let appliedJson: string | undefined;

  const applySchedule = createSerialRunner(async () => {
    const schedule = isStopped ? { upcoming: [], dueIds: [] } : buildSchedule(context);
    // iOS can refuse a reminder that is scheduled before notifications are allowed.
    const json = JSON.stringify([schedule, getAccess(context)?.notifications]);
    if (json === appliedJson) return;
    appliedJson = undefined;
    await replaceSchedule(context.services.notifications, schedule);
    appliedJson = json;
  });

  function updateReminders(): void {
    runDetached("Scheduling reminders", applySchedule());
  }

  const unsubscribeFromAccess = getAccessStore(context).subscribe(updateReminders);
  const unsubscribeFromChanges = context.changes.subscribe((topics) => {
    if (topics.has("reports") || topics.has("assignment")) updateReminders();
  });
  i18n.on("languageChanged", updateReminders);
  updateReminders();

  return () => {
    isStopped = true;
    unsubscribeFromAccess();
    unsubscribeFromChanges();
    i18n.off("languageChanged", updateReminders);
    updateReminders();
  };
}
