import { screen } from "@testing-library/react-native";

import { startApp } from "@tests/support/app";
import {
  createErrorResponse,
  listServerReports,
  PHOTO_ROUTE,
  publishForm,
  sendReport,
} from "@tests/support/reports";
import { getInstantAt } from "@tests/support/scenario";

import { VOTED_LABEL } from "./support/openScreens";

async function openHome({ time = "11:10", form = {} } = {}) {
  const app = await startApp({ time });
  await publishForm(app, form);
  await app.openSignedIn();
  return app;
}

async function fillTurnout(app) {
  await app.type(VOTED_LABEL, "412");
  await app.press("Yes", "radio");
}

async function takePhoto(app) {
  await app.press("Take photo");
  await app.press("Take the photo");
  await app.press("Use photo");
}

describe("acceptance checks", () => {
  test("check 5: at 06:55 a form that opens at 07:00 is read-only, with a countdown", async () => {
    const app = await openHome({ time: "06:55", form: { opensAt: getInstantAt("07:00") } });

    await app.press("Preview the questions");

    expect(await screen.findByLabelText(VOTED_LABEL)).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Yes" })).toBeDisabled();
    expect(screen.getByRole("timer")).toHaveTextContent("Opens in 5 min 0 s");
    expect(screen.queryByRole("button", { name: "Send report" })).toBeNull();
  });

  test("check 6: after a force-close the draft shows both values", async () => {
    const app = await openHome();
    await app.press("Start report");
    await fillTurnout(app);

    await app.open();
    await app.press("Continue report");

    expect(await screen.findByLabelText(VOTED_LABEL)).toHaveDisplayValue("412");
    expect(screen.getByRole("radio", { name: "Yes" })).toBeChecked();
  });

  test("check 7: a report is queued in airplane mode, then sent with its photos", async () => {
    const app = await openHome();
    await app.run(() => app.phone.set({ networkMode: "offline" }));
    await app.press("Start report");
    await fillTurnout(app);
    await takePhoto(app);
    await takePhoto(app);

    await app.press("Send report");
    expect(await screen.findByText("Will send when online")).toBeOnTheScreen();
    expect(screen.getAllByText("Queued")).toHaveLength(2);
    await app.run(() => app.phone.set({ networkMode: "online" }));

    expect(await screen.findByText("Report sent")).toBeOnTheScreen();
    const [report] = await listServerReports(app);
    expect(screen.getByText(report.server_ack)).toBeOnTheScreen();
    expect(await app.server.listMedia()).toHaveLength(2);
  });
});

describe("the form's window", () => {
  test("a form on screen becomes editable as it opens", async () => {
    const app = await openHome({ time: "10:59:58" });
    await app.press("Preview the questions");

    await app.advanceTo("11:00");

    expect(await screen.findByLabelText(VOTED_LABEL)).toBeEnabled();
  });

  test("a draft on screen becomes read-only as it closes, and is sent as late", async () => {
    const app = await openHome({ time: "11:59:58" });
    await app.press("Start report");
    await fillTurnout(app);

    await app.advanceTo("12:00");
    expect(screen.queryByLabelText(VOTED_LABEL)).toBeNull();
    await app.press("Send late report");

    expect(await screen.findByText("Report sent late")).toBeOnTheScreen();
  });

  test("a tap on a reminder opens its form", async () => {
    const app = await openHome({ time: "10:59:58" });
    await app.advanceTo("11:00");
    const [reminder] = app.phone.state.getState().shownNotifications;

    await app.run(() => app.phone.tapNotification(reminder.id));

    expect(await screen.findByLabelText(VOTED_LABEL)).toBeOnTheScreen();
  });
});

test("answers given in a second copy of a form survive going back to the first", async () => {
  const app = await openHome({ time: "11:49:58" });
  await app.press("Start report");
  await app.navigate("/profile");
  await app.advanceTo("11:50");
  const [reminder] = app.phone.state.getState().shownNotifications;
  await app.run(() => app.phone.tapNotification(reminder.id));
  await app.type(VOTED_LABEL, "412");

  await app.press("Back");
  await app.press("Back");

  expect(await screen.findByLabelText(VOTED_LABEL)).toHaveDisplayValue("412");
});

describe("faults", () => {
  test("a form waits for the station's download, and opens after Retry", async () => {
    const app = await startApp();
    await publishForm(app);
    const removeFault = app.phone.network.injectFault("GET /me", "loseRequest", Infinity);
    await app.openSignedIn();
    await app.press("Start report");
    expect(screen.queryByLabelText(VOTED_LABEL)).toBeNull();
    removeFault();

    await app.press("Retry");

    expect(await screen.findByLabelText(VOTED_LABEL)).toBeOnTheScreen();
  });

  test('R15: with storage full, the form says "Not saved" and keeps the text', async () => {
    const app = await openHome();
    await app.press("Start report");
    await fillTurnout(app);
    app.phone.set({ isStorageFull: true });

    await app.type(VOTED_LABEL, "413");

    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText(VOTED_LABEL)).toHaveDisplayValue("413");
    expect(app.takeLoggedErrors()).toEqual([expect.stringContaining("Saving the draft")]);
  });

  test('R4: the list says "1 of 3 photos sent"', async () => {
    const app = await openHome();
    let uploadCount = 0;
    app.phone.network.intercept((request, forward) =>
      PHOTO_ROUTE.test(request.route) && ++uploadCount > 1
        ? Promise.reject(new TypeError("Network request failed"))
        : forward(),
    );
    await app.run(() => sendReport(app, { photoCount: 3 }));

    await app.navigate("/reports");

    expect(await screen.findByText("Received at 11:10 · 1 of 3 photos sent")).toBeOnTheScreen();
  });

  test("a refused report says why, and Retry sends it", async () => {
    const app = await openHome();
    app.phone.network.injectFault("POST /reports", createErrorResponse(422, "form_not_open"));
    await app.press("Start report");
    await fillTurnout(app);

    await app.press("Send report");
    expect(await screen.findByText(/It arrived before the report opened/)).toBeOnTheScreen();
    await app.press("Retry");

    expect(await screen.findByText("Report sent")).toBeOnTheScreen();
  });
});

test("an incident can be reported twice from Home", async () => {
  const app = await openHome({ form: { isRepeatable: true } });

  for (const voted of ["1", "2"]) {
    await app.press(/Report an incident/);
    await app.type(VOTED_LABEL, voted);
    await app.press("Yes", "radio");
    await app.press("Send report");
    await app.press("Back");
  }

  const reports = await listServerReports(app);
  expect(reports.map(({ answers }) => answers.voted).sort()).toEqual([1, 2]);
});
