import { getOverview } from "./overview";

const HOUR_MS = 3_600_000;
const NOW = 12 * HOUR_MS;

function createEntry(id, opensAtHour, closesAtHour, properties = {}) {
  const form = { id, opensAt: opensAtHour * HOUR_MS, closesAt: closesAtHour * HOUR_MS };
  return { kind: "unstarted", form, ...properties };
}

function createSubmitted(id, state, serverAck) {
  return createEntry(id, 7, 8, { kind: "submitted", report: { serverAck }, delivery: { state } });
}

const getNextId = (entries) => getOverview(entries, NOW).next?.entry.form.id;

test("of two open forms, the one that closes first is next", () => {
  expect(getNextId([createEntry("long", 9, 18), createEntry("short", 11, 13)])).toBe("short");
});

test("a draft in its grace period comes before an open form", () => {
  const draft = createEntry("late", 11, 11.9, { kind: "draft", progress: { isValid: true } });

  expect(getNextId([createEntry("open", 9, 13), draft])).toBe("late");
});

test("with nothing open, the form that opens first is next", () => {
  const entries = [createEntry("missed", 7, 8), createEntry("a", 14, 20), createEntry("b", 15, 16)];

  expect(getNextId(entries)).toBe("a");
});

test("an incident's draft is never next", () => {
  const draft = createEntry("incident", 6, 22, { kind: "draft" });
  draft.form.isRepeatable = true;

  expect(getNextId([draft])).toBeUndefined();
});

test("a queued report does not count as sent", () => {
  const entries = [createSubmitted("a", "sent", "7F3K-92QD"), createSubmitted("b", "queued", null)];

  expect(getOverview(entries, NOW)).toMatchObject({ formCount: 2, sentCount: 1, waitingCount: 1 });
});

test.each([
  ["sent", true],
  ["sentLate", true],
  ["photosPending", false],
  ["stopped", false],
])("with a %s report, isAllDelivered is %p", (state, expected) => {
  const entries = [createSubmitted("a", state, "7F3K-92QD")];

  expect(getOverview(entries, NOW).isAllDelivered).toBe(expected);
});
