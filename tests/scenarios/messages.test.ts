import { markMessageRead } from "@/lib/messages/readMarks";
import { countUnreadMessages, findMessage, listMessages } from "@/lib/messages/storage";
import { insertMessages } from "@tests/support/messages";
import { getInstantAt, getTimeAt, type Scenario, startScenario } from "@tests/support/scenario";

let scenario: Scenario;
let messageId: string;

async function readMessage() {
  markMessageRead(scenario.observer, messageId);
  await scenario.phone.waitForIdle();
}

beforeEach(async () => {
  scenario = await startScenario({ time: "11:10" });
  [messageId] = await insertMessages(scenario.server, 1, getInstantAt("11:00"));
  await scenario.signIn();
});

test("a message read offline reaches the server with the time of reading", async () => {
  scenario.phone.set({ networkMode: "offline" });
  await readMessage();
  await scenario.advanceTo("11:12");

  scenario.phone.set({ networkMode: "online" });
  await scenario.phone.waitForIdle();

  const [row] = await scenario.server.query("SELECT read_at FROM message_recipients");
  expect(Date.parse(row.read_at)).toBe(getTimeAt("11:10"));
});

test("reading a message twice queues one read mark", async () => {
  scenario.phone.set({ networkMode: "offline" });

  await readMessage();
  await readMessage();

  expect(scenario.observer.outbox.listStatuses("message-read")).toHaveLength(1);
});

test("a pull keeps a read mark that is still in the outbox", async () => {
  scenario.phone.network.injectFault(/\/read$/, "loseRequest", Infinity);
  await readMessage();
  await insertMessages(scenario.server, 1, getInstantAt("11:05"));

  await scenario.observer.sync();

  const readTimes = listMessages(scenario.observer.database).map(({ readAt }) => readAt);
  expect(readTimes).toEqual([null, getTimeAt("11:10")]);
});

test("a reinstall restores the read marks", async () => {
  await readMessage();
  scenario.phone.uninstall();
  await scenario.launch();

  await scenario.signIn();

  expect(findMessage(scenario.observer.database, messageId).readAt).toBe(getTimeAt("11:10"));
});

test("a pull stores 2,000 messages", async () => {
  await insertMessages(scenario.server, 1999, getInstantAt("10:00"));

  await scenario.observer.sync();

  expect(countUnreadMessages(scenario.observer.database)).toBe(2000);
});
