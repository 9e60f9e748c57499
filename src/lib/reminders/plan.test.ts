import { planReminders } from "./plan";

const MINUTE_MS = 60_000;

function createForm(opensAtMin, closesAtMin, properties = {}) {
  return { opensAt: opensAtMin * MINUTE_MS, closesAt: closesAtMin * MINUTE_MS, ...properties };
}

function listMinutes(forms, nowMin = 0) {
  return planReminders(forms, nowMin * MINUTE_MS).map(({ time }) => time / MINUTE_MS);
}

test("a form has a reminder as it opens and one 10 minutes before it closes", () => {
  expect(listMinutes([createForm(60, 120)])).toEqual([60, 110]);
});

test("a reminder whose time has passed is left out", () => {
  expect(listMinutes([createForm(60, 120)], 70)).toEqual([110]);
});

test("a window of 10 minutes has only its opening reminder", () => {
  expect(listMinutes([createForm(60, 70)])).toEqual([60]);
});

test.each(["isRepeatable", "isWithdrawn"])("a form with %s has no reminder", (property) => {
  expect(listMinutes([createForm(60, 120, { [property]: true })])).toEqual([]);
});

test("of more reminders than iOS keeps, the earliest are planned", () => {
  const forms = Array.from({ length: 100 }, (_, index) => createForm(100 - index, 1000));

  expect(listMinutes(forms)).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
});
