import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { assignments } from "@/lib/db/schema/core";
import { raiseAlarm } from "@/lib/sos/alarm";
import { attemptHandler } from "@/lib/training/attempts";
import { startApp } from "@tests/support/app";

async function openHome() {
  const app = await startApp();
  await app.openSignedIn(
    await app.server.createObserver({ full_name: "Amara Okafor" }, { number: "042" }),
  );
  return app;
}

async function openSignOut(app) {
  await app.navigate("/profile");
  await app.press("Sign out");
}

/** The server refuses this attempt, because its quiz does not exist. */
function enqueueQuizAttempt(app) {
  const { outbox, services } = app.observer;
  const payload = {
    quizId: services.createId(),
    answers: {},
    submittedAt: new Date(app.getTime()).toISOString(),
  };
  return app.run(() => outbox.enqueue(attemptHandler, { id: services.createId(), payload }));
}

describe("Home", () => {
  test("greets the observer and names the station", async () => {
    await openHome();

    expect(await screen.findByRole("heading", { name: "Hi, Amara" })).toBeOnTheScreen();
    expect(screen.getByText("Station 042")).toBeOnTheScreen();
  });

  test("opens offline with its cached content", async () => {
    const app = await openHome();
    app.phone.set({ networkMode: "offline" });

    await app.open();

    expect(await screen.findByText("Offline. Your work is saved on this phone.")).toBeOnTheScreen();
    expect(screen.getByText("Your package")).toBeOnTheScreen();
  });

  test("Retry repeats a first download that failed", async () => {
    const app = await startApp();
    const removeFault = app.phone.network.injectFault("GET /forms", "loseRequest", Infinity);
    await app.openSignedIn();
    removeFault();

    await app.press("Retry");

    expect(await screen.findByText("Your package")).toBeOnTheScreen();
  });
});

describe("Profile", () => {
  test("a chosen language outlasts a restart", async () => {
    const app = await openHome();
    await app.press("Profile");
    await app.press(/Language/);
    await app.press("Français", "radio");

    await app.open();

    expect(await screen.findByRole("tab", { name: "Accueil" })).toBeOnTheScreen();
  });

  test("a confirmed sign-out leads to sign-in", async () => {
    const app = await openHome();
    await openSignOut(app);

    await app.press("Yes, sign out");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("a running alarm blocks sign-out", async () => {
    const app = await openHome();
    await app.run(() => raiseAlarm(app.observer));
    await app.advance(4000);

    await openSignOut(app);

    expect(await screen.findByText("Stop it once you are safe")).toBeOnTheScreen();
    expect(screen.queryByText("Yes, sign out")).toBeNull();
  });

  test("unsent work blocks sign-out and is named", async () => {
    const app = await openHome();
    await app.run(() => app.phone.set({ networkMode: "offline" }));
    await enqueueQuizAttempt(app);

    await openSignOut(app);

    expect(await screen.findByText("Your training progress")).toBeOnTheScreen();
    expect(screen.queryByText("Yes, sign out")).toBeNull();
  });

  test("Retry queues refused work again", async () => {
    const app = await openHome();
    await enqueueQuizAttempt(app);
    await openSignOut(app);
    await app.run(() => app.phone.set({ networkMode: "offline" }));

    await app.press("Retry");

    expect(await screen.findByText("Will send when online")).toBeOnTheScreen();
  });

  test("refused work stops blocking once Stop trying is confirmed", async () => {
    const app = await openHome();
    await enqueueQuizAttempt(app);
    await openSignOut(app);
    await app.press("Stop trying");
    await screen.findByText("Stop trying to send?");

    await app.press("Stop trying");

    expect(await screen.findByRole("button", { name: "Yes, sign out" })).toBeOnTheScreen();
  });
});

describe("errors", () => {
  async function breakHome(app) {
    await app.run(() => {
      app.observer.database.update(assignments).set({ content: {} }).run();
      app.observer.changes.notify("assignment");
    });
    await screen.findByText("Something went wrong");
    expect(app.takeLoggedErrors()).toContainEqual(expect.stringContaining("TypeError"));
  }

  test("Retry repeats a start that could not open the database", async () => {
    const app = await startApp();
    await app.signIn();
    await app.runtime.settings.update({ hasSeenPermissions: true });
    const services = app.phone.launch();
    jest.spyOn(services, "openDatabase").mockRejectedValueOnce(new Error("Database is locked"));
    render(<App services={services} />);

    await app.press("Retry");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
    expect(app.takeLoggedErrors()).toContainEqual(expect.stringContaining("Database is locked"));
  });

  test("an unknown route leads back to Home", async () => {
    const app = await openHome();
    await app.navigate("/unknown");

    await app.press("Go to Home");

    expect(await screen.findByRole("heading", { name: "Hi, Amara" })).toBeOnTheScreen();
  });

  test("SOS reaches the team from a screen that failed to render", async () => {
    const app = await openHome();
    await breakHome(app);
    const sosButton = screen.getByRole("button", { name: "SOS" });

    await app.run(() =>
      fireEvent(sosButton, "accessibilityAction", { nativeEvent: { actionName: "activate" } }),
    );
    await app.advance(4000);

    expect(await screen.findByText(/^Alarm active/)).toBeOnTheScreen();
  });

  test("Retry shows the screen again once its cause is gone", async () => {
    const app = await openHome();
    await breakHome(app);
    await app.run(() => app.observer.sync());

    await app.press("Retry");

    expect(await screen.findByRole("heading", { name: "Hi, Amara" })).toBeOnTheScreen();
  });
});
