import seededMessages from "@dev/seed/messages.json";
import { sendMessage } from "@tests/support/messages";

import { expect, t, test } from "../browser/support/fixtures";

test.beforeEach(({ server }) => server.setClock(Date.parse("2027-03-14T10:42Z")));

test("the list and a message", async ({ page, phone, server, capture }) => {
  const [{ title }] = seededMessages;
  await server.seed();
  await server.query(`
    UPDATE message_recipients SET read_at = sent_at FROM messages
    WHERE id = message_id AND sent_at < '2027-03-14T00:00Z'`);
  await phone.signIn();
  await phone.launch("/messages");
  await expect(page.getByText(title)).toBeVisible();
  await capture("messages-list");

  await page.getByRole("button", { name: title }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await capture("message-detail");

  await page.getByRole("button", { name: t("common.back") }).click();
  await phone.set({ networkMode: "offline" });
  await expect(page.getByText(t("messages.offline"))).toBeVisible();
  await capture("messages-offline");
});

test("the list without messages", async ({ page, phone, server, capture }) => {
  await phone.signIn(await server.createObserver());
  await phone.launch("/messages");
  await expect(page.getByText(t("messages.empty.title"))).toBeVisible();
  await capture("messages-empty");
});

test("a message opened from a notification", async ({ page, phone, server, capture }) => {
  await phone.signIn(await server.createObserver());
  await phone.set({ networkMode: "offline" });
  const [, { sender, title, body }] = seededMessages;
  const messageId = await sendMessage(server, { sender, title, body });
  await phone.tapPush({ id: "event", type: "message", messageId });
  await expect(page.getByText(t("messages.failed.title"))).toBeVisible();
  await capture("message-not-downloaded");

  await phone.set({ networkMode: "online" });
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await capture("message-from-notification");
});
