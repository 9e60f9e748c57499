import type { Form } from "@/lib/forms/storage";

const CLOSING_NOTICE_MIN = 10;
/** iOS keeps 64 scheduled notifications. The later ones are planned once these have passed. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  kind: "opening" | "closing";
  form: Form;
  /** Server time, in epoch milliseconds. */
  time: number;
}

function listFormReminders(form: Form): Reminder[] {
  if (form.isRepeatable || form.isWithdrawn) return [];
  const opening: Reminder = { kind: "opening", form, time: form.opensAt };
  const time = form.closesAt - CLOSING_NOTICE_MIN * 60_000;
  return time > form.opensAt ? [opening, { kind: "closing", form, time }] : [opening];
}

/** Lists the reminders that are still ahead for `unsentForms`, the earliest first. */
export function planReminders(unsentForms: Form[], now: number): Reminder[] {
  return unsentForms
    .flatMap(listFormReminders)
    .filter(({ time }) => time > now)
    .sort((left, right) => left.time - right.time)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Lists the reminders whose time has passed while their form is still open. */
export function listDueReminders(unsentForms: Form[], now: number): Reminder[] {
  return unsentForms
    .flatMap(listFormReminders)
    .filter(({ form, time }) => time <= now && now < form.closesAt);
}
