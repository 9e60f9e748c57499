import { startScenario, waitUntil } from "@tests/support/scenario";
import {
  emitPush,
  listRequests,
  MINUTE_MS,
  SECOND_MS,
  startAlarm,
  startWithoutEvents,
} from "@tests/support/sos";

const MESSAGE_EVENT = { type: "message", messageId: "1", title: "Title", body: "Body" };

const countSyncs = (scenario) => listRequests(scenario, /^GET \/me$/).length;
const listNotifications = ({ phone }) => phone.state.getState().shownNotifications;

/** Signs in with sockets whose incoming frames the test controls. */
async function startWithFakeSockets() {
  const scenario = await startScenario();
  const sockets = [];
  await scenario.launch();
  scenario.phone.app.services.openSocket = (_url, listener) => {
    sockets.push(listener);
    return { send: () => {}, close: () => {} };
  };
  await scenario.signIn();

  async function sendFrame(event) {
    sockets.at(-1).onMessage(JSON.stringify({ id: crypto.randomUUID(), ...event }));
    await scenario.phone.waitForIdle();
  }

  await sendFrame({ type: "heartbeat" });
  return { scenario, sockets, sendFrame };
}

describe("events", () => {
  test("a message on the server's WebSocket raises a notification", async () => {
    const scenario = await startScenario();
    await scenario.signIn();
    await scenario.launch();

    const { data } = await scenario.server.coordinator.POST("/staff/messages", {
      body: { sender: "coordinator", title: "Count", body: "Stay", audience: { everyone: true } },
    });

    await waitUntil(() => listNotifications(scenario).length > 0);
    expect(listNotifications(scenario)).toMatchObject([
      { title: "Count", body: "Stay", data: { type: "message", messageId: data.id } },
    ]);
  });

  test("a push in the foreground raises a notification", async () => {
    const scenario = await startWithoutEvents();

    await emitPush(scenario, MESSAGE_EVENT);

    expect(listNotifications(scenario)).toMatchObject([{ title: "Title" }]);
  });

  test("a message that the system showed as a push raises no second notification", async () => {
    const { scenario, sendFrame } = await startWithFakeSockets();
    scenario.phone.lock();
    await emitPush(scenario, { ...MESSAGE_EVENT, id: "same" });

    await sendFrame({ ...MESSAGE_EVENT, id: "same" });

    expect(listNotifications(scenario)).toEqual([]);
  });

  test("a push in the background keeps its task running until the sync has ended", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ isLocked: true, networkMode: "slow" });

    const statusAtEnd = scenario.phone.app.push
      .emit({ ...MESSAGE_EVENT, id: "1" })
      .then(() => scenario.observer.synchronizer.store.getState().status);
    await scenario.phone.advance(10 * SECOND_MS);

    expect(await statusAtEnd).toBe("idle");
  });

  test("a repeated event causes one sync", async () => {
    const { scenario, sendFrame } = await startWithFakeSockets();
    const syncCount = countSyncs(scenario);

    await sendFrame({ type: "content-changed", id: "same" });
    await sendFrame({ type: "content-changed", id: "same" });

    expect(countSyncs(scenario)).toBe(syncCount + 1);
  });

  test("an event of an unknown type causes no sync", async () => {
    const { scenario, sendFrame } = await startWithFakeSockets();
    const syncCount = countSyncs(scenario);

    await sendFrame({ type: "added-later" });

    expect(countSyncs(scenario)).toBe(syncCount);
  });

  test("the sync waits for a random share of syncWithinSec", async () => {
    const { scenario, sendFrame } = await startWithFakeSockets();
    const syncCount = countSyncs(scenario);
    const random = jest.spyOn(Math, "random").mockReturnValue(0.5);
    await sendFrame({ type: "content-changed", syncWithinSec: 60 });
    random.mockRestore();

    await scenario.phone.advance(29 * SECOND_MS);
    expect(countSyncs(scenario)).toBe(syncCount);
    await scenario.phone.advance(SECOND_MS);
    expect(countSyncs(scenario)).toBe(syncCount + 1);
  });
});

describe("the WebSocket", () => {
  test("it reconnects within 2 s of closing", async () => {
    const { scenario, sockets } = await startWithFakeSockets();

    sockets[0].onClose(1006);
    await scenario.phone.advance(2 * SECOND_MS);

    expect(sockets).toHaveLength(2);
  });

  test("a sync follows a reconnection, since events may have been lost", async () => {
    const { scenario, sockets, sendFrame } = await startWithFakeSockets();
    const syncCount = countSyncs(scenario);
    sockets[0].onClose(1006);
    await scenario.phone.advance(2 * SECOND_MS);

    await sendFrame({ type: "heartbeat" });
    await scenario.phone.advance(30 * SECOND_MS);

    expect(countSyncs(scenario)).toBe(syncCount + 1);
  });

  test("an idle connection is kept", async () => {
    const { scenario, sockets } = await startWithFakeSockets();

    await scenario.phone.advance(10 * MINUTE_MS);

    expect(sockets).toHaveLength(1);
  });

  test("a connection without heartbeats during an alarm is replaced, also while locked", async () => {
    const { scenario, sockets } = await startWithFakeSockets();
    await startAlarm(scenario);
    scenario.phone.lock();

    await scenario.phone.advance(45 * SECOND_MS);

    expect(sockets).toHaveLength(2);
  });

  test("heartbeats close audio chunks on a locked phone that gets no fix", async () => {
    const { scenario, sendFrame } = await startWithFakeSockets();
    await startAlarm(scenario);
    scenario.phone.set({ isLocked: true, hasGpsSignal: false });
    await scenario.phone.advance(MINUTE_MS);

    await sendFrame({ type: "heartbeat" });

    expect(listRequests(scenario, /clips$/)).toHaveLength(1);
  });
});
