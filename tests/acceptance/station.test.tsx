import { screen, waitFor } from "@testing-library/react-native";

import { type AppScenario, startApp } from "@tests/support/app";
import { getInstantAt } from "@tests/support/scenario";

const PARTNER_PHONE = "+12025554821";

let app: AppScenario;

beforeEach(async () => {
  app = await startApp({ time: "11:10" });
});

describe("My station", () => {
  async function openStation() {
    await app.openSignedIn();
    await app.navigate("/station");
  }

  async function assignPartner() {
    const { id, stationId } = app.account;
    const partner = await app.server.createObserver({
      full_name: "Daniel Kovac",
      phone: PARTNER_PHONE,
      station_id: stationId,
      partner_observer_id: id,
    });
    await app.server.query(
      `UPDATE observers SET partner_observer_id = '${partner.id}' WHERE id = '${id}'`,
    );
  }

  function insertShift(role: string, startTime: string, endTime: string) {
    return app.server.query(`
    INSERT INTO shifts (id, observer_id, station_id, role, starts_at, ends_at)
    SELECT gen_random_uuid(), id, station_id, '${role}',
      '${getInstantAt(startTime)}', '${getInstantAt(endTime)}' FROM observers`);
  }

  function insertScheduleItem(title: string, instant: string) {
    return app.server.query(`
    INSERT INTO schedule_items (id, scope, title, at)
    VALUES (gen_random_uuid(), 'everyone', '${title}', '${instant}')`);
  }

  test("the station shows its name, address and municipality", async () => {
    await openStation();

    expect(screen.getByRole("heading", { name: "Riverside Primary School" })).toBeOnTheScreen();
    expect(screen.getByText("12 Mill Street, Northfield")).toBeOnTheScreen();
  });

  test("the header names the current shift, and the others are listed", async () => {
    await insertShift("morning", "06:30", "14:00");
    await insertShift("count", "20:00", "23:00");

    await openStation();

    expect(screen.getByText("Morning shift · 06:30 – 14:00")).toBeOnTheScreen();
    expect(screen.getByText("20:00 – 23:00")).toBeOnTheScreen();
  });

  test("the schedule marks what comes next", async () => {
    await insertScheduleItem("Polls open", getInstantAt("07:00"));
    await insertScheduleItem("Hand over", getInstantAt("14:00"));

    await openStation();

    expect(screen.getByLabelText("14:00, Hand over, up next")).toBeOnTheScreen();
  });

  test("the schedule names a day that is not today", async () => {
    await insertScheduleItem("Debriefing", "2027-03-15T10:00Z");

    await openStation();

    expect(screen.getByRole("heading", { name: "Monday 15 March" })).toBeOnTheScreen();
  });

  test("a missing partner and a missing schedule are explained", async () => {
    await openStation();

    expect(screen.getByText("No partner assigned")).toBeOnTheScreen();
    expect(screen.getByText("No schedule yet")).toBeOnTheScreen();
  });

  test("the partner's number is masked", async () => {
    await assignPartner();

    await openStation();

    expect(screen.getByText("Your partner · ••• ••• 4821")).toBeOnTheScreen();
  });

  test("the call button dials the partner's full number", async () => {
    await assignPartner();
    await openStation();

    await app.press("Call Daniel Kovac");

    expect(app.phone.state.getState().dialedNumbers).toEqual([PARTNER_PHONE]);
  });

  test("a call that cannot start is shown", async () => {
    await assignPartner();
    await openStation();
    app.phone.set({ hasSimCard: false });

    await app.press("Call Daniel Kovac");

    expect(await screen.findByRole("alert")).toHaveTextContent(/could not start the call/);
  });

  test("the observer code enlarges to a QR code of itself", async () => {
    await openStation();

    await app.press(/^Observer code/);

    const qrCode = screen.getByRole("img", { name: "Your observer code as a QR code" });
    expect(qrCode.findAllByProps({ value: app.account.observerCode })).not.toHaveLength(0);
  });
});

describe("package pickup", () => {
  const openScanner = () => app.press(/^Your package/);
  const scan = (payload: string) => app.run(() => app.phone.app.camera.scan(payload));

  beforeEach(async () => {
    await app.openSignedIn();
  });

  test("check 11: another observer's package is refused, and no receipt is recorded", async () => {
    const otherObserver = await app.server.createObserver();
    await openScanner();

    await scan(otherObserver.packageCode);

    expect(await screen.findByText("This code is not your package")).toBeOnTheScreen();
    expect(app.observer.outbox.listStatuses("package-receipt")).toEqual([]);
    expect(await app.server.query("SELECT id FROM package_receipts")).toEqual([]);
  });

  test("the observer's own package is confirmed with the time of the scan", async () => {
    await openScanner();

    await scan(app.account.packageCode);

    expect(await screen.findByText("Package confirmed")).toBeOnTheScreen();
    expect(screen.getByText("Today · 11:10")).toBeOnTheScreen();
  });

  test("a package confirmed offline is not shown as sent", async () => {
    await app.run(() => app.phone.set({ networkMode: "offline" }));
    await openScanner();

    await scan(app.account.packageCode);

    expect(await screen.findByText("Will send when online")).toBeOnTheScreen();
  });

  test("opening pickup again shows the existing confirmation", async () => {
    await openScanner();
    await scan(app.account.packageCode);
    await app.press("Done");

    await app.press("Your package, Confirmed");

    expect(screen.getByText(/^You have already confirmed it/)).toBeOnTheScreen();
  });

  test("the right package can be scanned after a wrong one", async () => {
    await openScanner();
    await scan("https://example.org");
    await app.press("Scan again");

    await scan(app.account.packageCode);

    expect(await screen.findByText("Package confirmed")).toBeOnTheScreen();
  });

  test("a package that the server has since replaced is not left confirmed", async () => {
    await app.server.query("UPDATE observers SET package_code = 'REPLACEMENT-PACKAGE'");
    await openScanner();

    await scan(app.account.packageCode);

    expect(await screen.findByText("This code is not your package")).toBeOnTheScreen();
  });

  test("allowing the camera opens the scanner", async () => {
    app.phone.setPermissions({ camera: "missing" });
    await app.open();
    await openScanner();

    await app.press("Allow camera");

    await waitFor(() => expect(app.phone.app.camera.getPurpose()).toBe("qr"));
  });

  test("a camera that does not open says so", async () => {
    app.phone.set({ isCameraFailing: true });

    await openScanner();

    expect(await screen.findByText("The camera did not open")).toBeOnTheScreen();
  });
});
