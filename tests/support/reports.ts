import type { Schemas } from "@/lib/api/types";
import { listForms } from "@/lib/forms/storage";
import type { Answers } from "@/lib/forms/types";
import { createReportEditor, type ReportEditor } from "@/lib/reports/editor";
import { getEntryState, listEntries, type ReportEntry } from "@/lib/reports/entries";
import { findDraft } from "@/lib/reports/storage";

import { TURNOUT_FIELDS } from "./formFixtures";
import { getInstantAt, type Scenario, type ScenarioOptions, startScenario } from "./scenario";

type FormOverrides = Partial<Schemas["FormPublication"]>;

const TURNOUT_ANSWERS = { voted: "412", sealed: true };
export const PHOTO_ROUTE = /^POST \/reports\/.+\/photos$/;

/** Publishes "Turnout", open from 11:00 to 12:00, with `overrides`. */
export async function publishForm(scenario: Scenario, overrides: FormOverrides = {}) {
  const form = {
    formKey: "turnout",
    title: "Turnout",
    opensAt: getInstantAt("11:00"),
    closesAt: getInstantAt("12:00"),
    fields: TURNOUT_FIELDS,
    ...overrides,
  };
  await scenario.server.coordinator.POST("/staff/forms", { body: [form] });
}

/** Starts a signed-in phone that has downloaded the form of `publishForm`. */
export async function startWithForm(options: ScenarioOptions & { form?: FormOverrides } = {}) {
  const scenario = await startScenario(options);
  await publishForm(scenario, options.form);
  await scenario.signIn();
  return scenario;
}

/** Opens a form's editor as its screen does. */
export function openEditor({ observer }: Scenario, title = "Turnout"): ReportEditor {
  const form = listForms(observer.database).find((candidate) => candidate.title === title);
  const version = findDraft(observer.database, form.id)?.formVersion ?? form.version;
  return createReportEditor(observer, form.id, version);
}

export function fillForm(scenario: Scenario, answers: Answers = TURNOUT_ANSWERS, title?: string) {
  const editor = openEditor(scenario, title);
  for (const [fieldId, answer] of Object.entries(answers)) editor.setAnswer(fieldId, answer);
  return editor;
}

export async function capturePhoto(scenario: Scenario) {
  const camera = scenario.phone.app.camera.open("photo");
  const uri = await camera.takePhoto();
  camera.close();
  return { uri, takenAt: scenario.observer.serverClock.getTime() };
}

export async function addPhotos(scenario: Scenario, editor: ReportEditor, photoCount: number) {
  for (let index = 0; index < photoCount; index += 1) {
    await editor.addPhoto("sheet", await capturePhoto(scenario));
  }
}

/** Fills a form, taps Send, and waits until the app is idle. Returns the report's id. */
export async function sendReport(scenario: Scenario, { photoCount = 0, title = "Turnout" } = {}) {
  const editor = fillForm(scenario, TURNOUT_ANSWERS, title);
  await addPhotos(scenario, editor, photoCount);
  expect(editor.submit()).toEqual({ status: "queued" });
  await scenario.phone.waitForIdle();
  return editor.store.getState().submittedId;
}

export async function setNetworkMode({ phone }: Scenario, networkMode: "online" | "offline") {
  phone.set({ networkMode });
  await phone.waitForIdle();
}

export function createErrorResponse(status: number, code: string) {
  return { status, body: JSON.stringify({ code, detail: `Injected status=${status}` }) };
}

export function getFirstEntry(scenario: Scenario): ReportEntry {
  return listEntries(scenario.observer)[0];
}

/** Lists the state of each row of the Reports list. */
export function listStates({ observer }: Scenario) {
  return listEntries(observer).map((entry) => getEntryState(entry, observer.serverClock.getTime()));
}

export function listServerReports({ server }: Scenario) {
  return server.query("SELECT * FROM reports ORDER BY submitted_at");
}

export function listPhotoFiles({ phone }: Scenario) {
  return [...phone.disk.files.keys()].filter((path) => path.includes("/photos/"));
}
