import type { Locator, Page } from "@playwright/test";

import type { TestServer } from "@tests/support/testServer";

import { expect, t } from "./fixtures";

export const SEED_TIME = Date.parse("2027-03-14T12:12:00Z");
/** The count's form is open. */
export const COUNT_TIME = Date.parse("2027-03-14T20:00:00Z");

/** The seed's forms. See dev/seed/forms.json. */
export const TURNOUT_TITLE = "Midday turnout";
export const VOTED_LABEL = "How many people have voted?";
export const QUEUE_LABEL = "How many people are in the queue?";

/** Seeds at a fixed time, so that no window straddles midnight. */
export async function seedElectionDay(server: TestServer): Promise<void> {
  await server.setClock(SEED_TIME);
  await server.seed();
}

/** Screens beneath the top one stay in the page, so only what is visible counts. */
export function findText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}

export function chooseOption(page: Page, question: string, option: string): Promise<void> {
  const group = page.getByRole("radiogroup", { name: question });
  return group.getByRole("radio", { name: option, exact: true }).click();
}

export function typeAnswer(page: Page, question: string, text: string): Promise<void> {
  return page.getByRole("textbox", { name: question, exact: true }).fill(text);
}

export async function takePhoto(page: Page): Promise<void> {
  await pressButton(page, t("reports.photos.take"));
  await pressButton(page, t("reports.camera.shutter"));
  await pressButton(page, t("reports.camera.use"));
  await expect(page.getByRole("button", { name: t("reports.form.send") })).toBeVisible();
}

/** Opens the turnout form from the Reports list, and answers it with two photos. */
export async function fillTurnout(page: Page): Promise<void> {
  await pressButton(page, TURNOUT_TITLE);
  await typeAnswer(page, VOTED_LABEL, "412");
  await chooseOption(page, "Is the ballot box still sealed?", t("reports.yes"));
  await typeAnswer(page, QUEUE_LABEL, "14");
  await takePhoto(page);
  await takePhoto(page);
}
