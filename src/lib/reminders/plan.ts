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
  const opening: Reminder = { kind: "opening", form, time: form.opensAt };
  const time = form.closesAt - CLOSING_NOTICE_MIN * 60_000;
  return time > form.opensAt ? [opening, { kind: "closing", form, time }] : [opening];
}

/** Lists the reminders that are still ahead for `unsentForms`, the earliest first. */
export function planReminders(unsentForms: Form[], now: number): Reminder[] {
  return unsentForms
    .filter((form) => !form.isRepeatable && !form.isWithdrawn)
    .flatMap(listFormReminders)
    .filter(({ time }) => time > now)
    .sort((left, right) => left.time - right.time)
    .slice(0, MAX_REMINDER_COUNT);
}
