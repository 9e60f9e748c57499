import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { type AppScenario, startApp } from "@tests/support/app";
import { insertMessages, sendMessage } from "@tests/support/messages";
import { getInstantAt, waitUntil } from "@tests/support/scenario";

let app: AppScenario;

const listNotifications = () => app.phone.state.getState().shownNotifications;
const listRows = () => screen.getAllByRole("button", { name: /^Message \d+,/ });

function tapPush(messageId: string) {
  return app.run(() => app.phone.app.push.tap({ id: "event", type: "message", messageId }));
}

async function openListOf(messageCount: number, newestTime = "11:00") {
  await insertMessages(app.server, messageCount, getInstantAt(newestTime));
  await app.openSignedIn();
  await app.navigate("/messages");
}

beforeEach(async () => {
  app = await startApp({ time: "11:10" });
});

describe("notifications", () => {
  test("check 12: tapping a new message's notification opens it and marks it read", async () => {
    await app.openSignedIn();
    await sendMessage(app.server, { title: "Turnout figure", body: "Count the signatures." });
    await waitUntil(() => listNotifications().length > 0);

    await app.run(() => app.phone.tapNotification(listNotifications()[0].id));

    expect(await screen.findByRole("heading", { name: "Turnout figure" })).toBeOnTheScreen();
    expect(await screen.findByText("Read · 11:10")).toBeOnTheScreen();
    await app.run(() => undefined);
    expect(await app.server.query("SELECT read_at FROM message_recipients")).toEqual([
      { read_at: expect.any(String) },
    ]);
  });

  test("a tap opens a message that the phone has not downloaded yet", async () => {
    await app.openSignedIn();
    const [messageId] = await insertMessages(app.server, 1, getInstantAt("11:00"));

    await tapPush(messageId);

    expect(await screen.findByText("Body 1")).toBeOnTheScreen();
  });

  test("a tap that starts the app opens its message", async () => {
    await app.signIn();
    await app.runtime.settings.update({ hasSeenPermissions: true });
    const [messageId] = await insertMessages(app.server, 1, getInstantAt("11:00"));
    await app.launch();
    app.phone.app.push.tap({ id: "event", type: "message", messageId });

    render(<App services={app.phone.app.services} />);

    expect(await screen.findByText("Read · 11:10", {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  test("a message tapped offline opens by itself when the signal returns", async () => {
    await app.openSignedIn();
    await app.run(() => app.phone.set({ networkMode: "offline" }));
    const [messageId] = await insertMessages(app.server, 1, getInstantAt("11:00"));
    await tapPush(messageId);
    await screen.findByText("This message is not on your phone yet");

    await app.run(() => app.phone.set({ networkMode: "online" }));

    expect(await screen.findByText("Body 1")).toBeOnTheScreen();
  });

  test("a tap on another observer's notification says that the message is not here", async () => {
    await app.openSignedIn();

    await tapPush("00000000-0000-4000-8000-000000000000");

    expect(await screen.findByText("This message is not in your inbox")).toBeOnTheScreen();
  });
});

describe("the list", () => {
  test("says when there are no messages", async () => {
    await openListOf(0);

    expect(screen.getByText("No messages yet")).toBeOnTheScreen();
  });

  test("shows the newest message first", async () => {
    await openListOf(2);

    const [first, second] = listRows();
    expect(first).toHaveAccessibleName("Message 1, unread, Coordinator, 11:00");
    expect(second).toHaveAccessibleName("Message 2, unread, Coordinator, 10:00");
  });

  test("has one heading for each day", async () => {
    await openListOf(4, "01:30");

    const headings = screen.getAllByRole("heading").map(({ props }) => props.children);
    expect(headings).toEqual(["Messages", "Today", "Yesterday"]);
  });

  test("shows a message as read after it was opened", async () => {
    await openListOf(2);
    await app.press(/^Message 1,/);

    await app.press("Back");

    expect(await screen.findByRole("button", { name: /^Message 1, read/ })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Messages, 1 unread" })).toBeOnTheScreen();
  });

  test("renders only the first rows of 2,000 messages", async () => {
    await openListOf(2000);

    expect(screen.getAllByText("2,000 unread")).not.toHaveLength(0);
    expect(listRows().length).toBeLessThan(50);
  });
});
