import { type AppScenario, startApp } from "@tests/support/app";
import { TURNOUT_FIELDS } from "@tests/support/formFixtures";
import { publishForm } from "@tests/support/reports";

export const VOTED_LABEL = TURNOUT_FIELDS[0].label;

/** Opens Home at 11:10, with no form and no lesson. */
export async function openHome(): Promise<AppScenario> {
  const app = await startApp();
  await app.openSignedIn();
  return app;
}

/** Opens the form of `publishForm` from Home. */
export async function openForm(form: Parameters<typeof publishForm>[1] = {}): Promise<AppScenario> {
  const app = await startApp();
  await publishForm(app, form);
  await app.openSignedIn();
  await app.press("Start report");
  return app;
}

/** Opens the form with the answer "413", which storage has refused. */
export async function openUnsavedForm(): Promise<AppScenario> {
  const app = await openForm();
  app.phone.set({ isStorageFull: true });
  await app.type(VOTED_LABEL, "413");
  app.phone.set({ isStorageFull: false });
  expect(app.takeLoggedErrors()).toEqual([expect.stringContaining("Saving the draft")]);
  return app;
}
