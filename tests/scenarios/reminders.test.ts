import { requestAccess } from "@/lib/permissions/access";
import { fillForm, publishForm, sendReport, startWithForm } from "@tests/support/reports";
import { getInstantAt, getTimeAt } from "@tests/support/scenario";
import { MINUTE_MS } from "@tests/support/sos";

const listScheduled = ({ phone }) => phone.state.getState().scheduledNotifications;
const listShown = ({ phone }) => phone.state.getState().shownNotifications;
const listTimes = (scenario) => listScheduled(scenario).map(({ deviceTime }) => deviceTime);

async function syncPhone({ observer, phone }) {
  await observer.sync();
  await phone.waitForIdle();
}

test("reminders are set for the opening and for 10 minutes before closing", async () => {
  const scenario = await startWithForm({ time: "10:00" });

  expect(listScheduled(scenario)).toMatchObject([
    {
      deviceTime: getTimeAt("11:00"),
      title: "Turnout",
      body: "This report is open now. You have 1\u00A0h to send it.",
    },
    {
      deviceTime: getTimeAt("11:50"),
      title: "Turnout",
      body: "This report closes at 12:00, and you have not sent it yet.",
    },
  ]);
});

test("a draft keeps the closing reminder", async () => {
  const scenario = await startWithForm();

  fillForm(scenario);
  await scenario.phone.waitForIdle();

  expect(listTimes(scenario)).toEqual([getTimeAt("11:50")]);
});

test("Send cancels the closing reminder, offline too", async () => {
  const scenario = await startWithForm();
  scenario.phone.set({ networkMode: "offline" });

  await sendReport(scenario);

  expect(listTimes(scenario)).toEqual([]);
});

test("reminders follow a changed closing time", async () => {
  const scenario = await startWithForm();

  await publishForm(scenario, { closesAt: getInstantAt("13:00") });
  await syncPhone(scenario);

  expect(listTimes(scenario)).toEqual([getTimeAt("12:50")]);
});

test("on a phone that is 3 hours fast, reminders are set by its own clock", async () => {
  const scenario = await startWithForm();

  scenario.phone.set({ clockSkewMs: 3 * 3_600_000 });
  await syncPhone(scenario);

  expect(listTimes(scenario)).toEqual([getTimeAt("14:50")]);
});

describe("on a phone that shows notifications 15 minutes late", () => {
  /** Relaunches, so that the reminders are scheduled with the delay. */
  async function startWithDelay(time: string) {
    const scenario = await startWithForm({ time });
    scenario.phone.set({ notificationDelayMs: 15 * MINUTE_MS });
    await scenario.launch();
    return scenario;
  }

  test("a sync does not cancel a reminder that is overdue", async () => {
    const scenario = await startWithDelay("10:59");
    await scenario.phone.advance(2 * MINUTE_MS);

    await syncPhone(scenario);
    await scenario.phone.advance(14 * MINUTE_MS);

    expect(listShown(scenario)).toMatchObject([{ body: expect.stringMatching(/is open now/) }]);
  });

  test("a sync cancels an overdue reminder once its form has closed", async () => {
    const scenario = await startWithDelay("11:49");
    await scenario.phone.advance(12 * MINUTE_MS);

    await syncPhone(scenario);

    expect(listTimes(scenario)).toEqual([]);
  });
});

test("reminders follow the language", async () => {
  const scenario = await startWithForm();

  await scenario.runtime.settings.update({ language: "fr" });
  await scenario.phone.waitForIdle();

  expect(listScheduled(scenario)[0].body).toMatch(/^Ce rapport ferme à 12:00/);
});

test("reminders are scheduled again once notifications are allowed", async () => {
  const scenario = await startWithForm();
  scenario.phone.setPermissions({ notifications: "missing" });
  await scenario.launch();
  const schedule = jest.spyOn(scenario.observer.services.notifications, "schedule");

  await requestAccess(scenario.observer, "notifications");
  await scenario.phone.waitForIdle();

  expect(schedule).toHaveBeenCalledWith(expect.anything(), getTimeAt("11:50"));
});

test("signing out cancels the reminders", async () => {
  const scenario = await startWithForm({ time: "10:00" });

  await scenario.runtime.session.signOut();
  await scenario.phone.waitForIdle();

  expect(listTimes(scenario)).toEqual([]);
});
