import { screen } from "@testing-library/react-native";

import { raiseAlarm } from "@/lib/sos/alarm";
import { startApp } from "@tests/support/app";

const LOGIN_LABEL = "Observer code or e-mail";

async function openSignIn() {
  const app = await startApp();
  await app.open();
  return app;
}

async function openHome() {
  const app = await startApp();
  await app.openSignedIn();
  return app;
}

async function submitSignIn(app, { observerCode, password } = app.account) {
  await app.type(LOGIN_LABEL, observerCode);
  await app.type("Password", password);
  await app.press("Sign in");
}

function disableAccount({ server, account: { observerCode } }) {
  return server.coordinator.POST("/staff/observers/{observerCode}/disable", {
    params: { path: { observerCode } },
  });
}

async function expireSession(app) {
  await app.server.query("DELETE FROM observer_sessions RETURNING id");
  await app.run(() => app.observer.sync());
}

describe("the sign-in screen", () => {
  test("check 1: a fresh install offers no registration and names the coordinator", async () => {
    await openSignIn();

    expect(await screen.findByText("Accounts are issued by your coordinator")).toBeOnTheScreen();
    expect(screen.queryByText(/register|sign up|create/i)).toBeNull();
    expect(screen.queryAllByRole("link")).toEqual([]);
    expect(screen.getAllByRole("button")).toEqual(
      ["Show password", "Sign in", "Forgot your password?"].map((name) =>
        screen.getByRole("button", { name }),
      ),
    );
  });

  test("blank fields each get an error, and no request is made", async () => {
    const app = await openSignIn();

    await submitSignIn(app, { observerCode: "  ", password: "" });

    expect(await screen.findByText("Enter your observer code or e-mail")).toBeOnTheScreen();
    expect(screen.getByText("Enter your password")).toBeOnTheScreen();
    expect(app.phone.network.requests).toEqual([]);
  });

  test("a wrong password is reported and the login stays typed", async () => {
    const app = await openSignIn();

    await submitSignIn(app, { ...app.account, password: "wrong" });

    expect(await screen.findByRole("alert", { name: /Wrong credentials/ })).toBeOnTheScreen();
    expect(screen.getByLabelText(LOGIN_LABEL)).toHaveDisplayValue(app.account.observerCode);
  });

  test("a disabled account is told so", async () => {
    const app = await openSignIn();
    await disableAccount(app);

    await submitSignIn(app);

    expect(await screen.findByText("Account disabled")).toBeOnTheScreen();
  });

  test("an offline phone is told to connect", async () => {
    const app = await openSignIn();
    await app.run(() => app.phone.set({ networkMode: "offline" }));

    await submitSignIn(app);

    expect(await screen.findByText("Connect to sign in")).toBeOnTheScreen();
  });

  test("a throttled login is told to wait", async () => {
    const app = await openSignIn();
    const body = JSON.stringify({ code: "too_many_attempts", detail: "Too many attempts" });
    app.phone.network.injectFault("POST /auth/login", { status: 429, body });

    await submitSignIn(app);

    expect(await screen.findByText("Too many attempts")).toBeOnTheScreen();
  });

  test("the first sign-in leads to the Permissions check", async () => {
    const app = await openSignIn();
    app.phone.setPermissions({ microphone: "missing" });

    await submitSignIn(app);

    expect(await screen.findByRole("heading", { name: "Get SOS ready" })).toBeOnTheScreen();
  });

  test("the app starts in the phone's language", async () => {
    const app = await startApp();
    app.phone.set({ languageTags: ["es-MX"] });

    await app.open();

    expect(await screen.findByRole("button", { name: "Iniciar sesión" })).toBeOnTheScreen();
  });
});

describe("a session that the server ends", () => {
  test("an expired session returns to sign-in with the code filled in", async () => {
    const app = await openHome();

    await expireSession(app);

    expect(await screen.findByText("Your session ended")).toBeOnTheScreen();
    expect(screen.getByLabelText(LOGIN_LABEL)).toHaveDisplayValue(app.account.observerCode);
  });

  test("a disabled account can still call the team", async () => {
    const app = await openHome();
    await disableAccount(app);
    await app.run(() => app.observer.sync());

    await app.press("Call the team");

    expect(app.phone.state.getState().dialedNumbers).toEqual(["+12025550100"]);
  });

  test("signing in again returns to the alarm, which is still running", async () => {
    const app = await openHome();
    await app.run(() => raiseAlarm(app.observer));
    await app.advance(4000);
    await expireSession(app);
    await app.run(() => app.phone.returnToApp());

    await submitSignIn(app);

    expect(await screen.findByText(/^Alarm active/)).toBeOnTheScreen();
    expect(app.observer.safety.isAlarmRunning()).toBe(true);
  });
});

describe("password reset", () => {
  test("the typed login is carried over and sent", async () => {
    const app = await openSignIn();
    await app.type(LOGIN_LABEL, app.account.observerCode);
    await app.press("Forgot your password?");

    await app.press("Send the link");

    expect(await screen.findByRole("heading", { name: "Check your e-mail" })).toBeOnTheScreen();
  });

  test("an offline phone is told to connect", async () => {
    const app = await openSignIn();
    await app.navigate("/reset-password?login=K7M2P9XA");
    await app.run(() => app.phone.set({ networkMode: "offline" }));

    await app.press("Send the link");

    expect(await screen.findByText("Connect to get the link")).toBeOnTheScreen();
  });
});
