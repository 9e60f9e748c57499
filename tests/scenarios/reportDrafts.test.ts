import { getPhotoPath, listPhotos, storePhotoFile } from "@/lib/reports/photos";
import { COUNT_CHECK, COUNT_FIELDS } from "@tests/support/formFixtures";
import {
  addPhotos,
  capturePhoto,
  fillForm,
  getFirstEntry,
  listPhotoFiles,
  listServerReports,
  listStates,
  openEditor,
  sendReport,
  setNetworkMode,
  startWithForm,
} from "@tests/support/reports";
import { getTimeAt } from "@tests/support/scenario";

const getStoredAnswers = (scenario) => openEditor(scenario).store.getState().answers;

describe("autosave", () => {
  test("opening a form starts no draft", async () => {
    const scenario = await startWithForm();

    openEditor(scenario);

    expect(listStates(scenario)).toEqual(["open"]);
  });

  test("a draft keeps text that is not yet a valid number", async () => {
    const scenario = await startWithForm();
    fillForm(scenario, { voted: "1,200" });

    await scenario.launch();

    expect(getStoredAnswers(scenario)).toEqual({ voted: "1,200" });
  });

  test("R1: a kill with the camera open keeps what was typed", async () => {
    const scenario = await startWithForm();
    fillForm(scenario, { voted: "412" });
    scenario.phone.app.camera.open("photo");

    await scenario.launch();

    expect(getStoredAnswers(scenario)).toEqual({ voted: "412" });
  });

  test("R1: after a kill between a photo's file and its row, rows and files match", async () => {
    const scenario = await startWithForm();
    await addPhotos(scenario, fillForm(scenario), 1);
    await storePhotoFile(scenario.observer, await capturePhoto(scenario));

    await scenario.launch();

    const [photo] = listPhotos(scenario.observer.database);
    expect(listPhotoFiles(scenario)).toEqual([getPhotoPath(scenario.observer, photo.id)]);
  });

  test("an editor drops the answers and photos that a second editor discarded", async () => {
    const scenario = await startWithForm();
    const editor = fillForm(scenario);
    await addPhotos(scenario, editor, 1);
    openEditor(scenario).discard();

    editor.reloadDraft();

    expect(editor.store.getState().answers).toEqual({});
  });
});

describe("with storage full", () => {
  async function typeWithStorageFull() {
    const scenario = await startWithForm();
    const editor = fillForm(scenario);
    scenario.phone.set({ isStorageFull: true });
    editor.setAnswer("voted", "413");
    expect(scenario.takeLoggedErrors()).toEqual([expect.stringContaining("Saving the draft")]);
    return { scenario, editor };
  }

  test("R15: the previous draft is intact", async () => {
    const { scenario } = await typeWithStorageFull();

    expect(getStoredAnswers(scenario).voted).toBe("412");
  });

  test("what was typed is saved once there is space", async () => {
    const { scenario, editor } = await typeWithStorageFull();
    scenario.phone.set({ isStorageFull: false });

    editor.retrySave();

    expect(getStoredAnswers(scenario).voted).toBe("413");
  });

  test("reloading the draft keeps what was typed and not saved", async () => {
    const { editor } = await typeWithStorageFull();

    editor.reloadDraft();

    expect(editor.store.getState().answers.voted).toBe("413");
  });

  test("Send is refused, and the report stays a draft", async () => {
    const { scenario, editor } = await typeWithStorageFull();

    expect(editor.submit()).toEqual({ status: "notSaved" });
    expect(scenario.takeLoggedErrors()).toEqual([expect.stringContaining("Queueing the report")]);
    expect(listStates(scenario)).toEqual(["draft"]);
  });
});

describe("the form's window", () => {
  async function startDraftUntil(clockTime) {
    const scenario = await startWithForm({ time: "11:59" });
    const editor = fillForm(scenario);
    await scenario.advanceTo(clockTime);
    return { scenario, editor };
  }

  test.each(["12:00:00", "12:29:59"])("R6: a draft sent at %s is late", async (clockTime) => {
    const { scenario, editor } = await startDraftUntil(clockTime);

    editor.submit();
    await scenario.phone.waitForIdle();

    expect(listStates(scenario)).toEqual(["sentLate"]);
  });

  test("R6: at 12:30:00 a draft cannot be sent, and stays readable", async () => {
    const { scenario, editor } = await startDraftUntil("12:30:00");

    expect(editor.submit()).toEqual({ status: "closed" });
    expect(listStates(scenario)).toEqual(["missed"]);
    expect(getStoredAnswers(scenario).voted).toBe("412");
  });

  test("a draft is read-only in the grace period", async () => {
    const { scenario, editor } = await startDraftUntil("12:00:00");

    editor.setAnswer("voted", "999");

    expect(getStoredAnswers(scenario).voted).toBe("412");
  });

  test("a draft with an error is missed as soon as its form closes", async () => {
    const scenario = await startWithForm({ time: "11:59" });
    fillForm(scenario, { voted: "412" });

    await scenario.advanceTo("12:00");

    expect(listStates(scenario)).toEqual(["missed"]);
  });

  test("a form that was never started has no grace period", async () => {
    const scenario = await startWithForm({ time: "12:00" });

    expect(listStates(scenario)).toEqual(["missed"]);
    expect(openEditor(scenario).submit()).toEqual({ status: "closed" });
  });

  test("R9: a phone that is 3 hours fast restarts offline with five minutes to go", async () => {
    const scenario = await startWithForm({ time: "10:54" });
    scenario.phone.set({ clockSkewMs: 3 * 3_600_000 });
    await scenario.observer.sync();
    await setNetworkMode(scenario, "offline");
    await scenario.advanceTo("10:55");

    await scenario.launch();
    fillForm(scenario);

    expect(scenario.observer.serverClock.getTime()).toBe(getTimeAt("10:55"));
    expect(getFirstEntry(scenario).kind).toBe("unstarted");
  });
});

describe("Send", () => {
  test("names the first invalid field, and queues nothing", async () => {
    const scenario = await startWithForm();

    const result = fillForm(scenario, { voted: "9999" }).submit();

    expect(result).toEqual({ status: "invalid", firstFieldId: "voted" });
    expect(listStates(scenario)).toEqual(["draft"]);
  });

  test("delivers figures that do not add up, once the observer accepts them", async () => {
    const scenario = await startWithForm({
      form: { fields: COUNT_FIELDS, sumChecks: [COUNT_CHECK] },
    });
    const editor = fillForm(scenario, { valid: "10", red: "4", blue: "5" });
    expect(editor.submit().status).toBe("sumMismatch");

    editor.submit({ isSumAccepted: true });
    await scenario.phone.waitForIdle();

    const [report] = await listServerReports(scenario);
    expect(report.answers).toEqual({ valid: 10, red: 4, blue: 5 });
  });

  test("tapped twice makes one report", async () => {
    const scenario = await startWithForm();
    const editor = fillForm(scenario);

    editor.submit();
    editor.submit();
    await scenario.phone.waitForIdle();

    expect(await listServerReports(scenario)).toHaveLength(1);
  });

  test("makes the report immutable", async () => {
    const scenario = await startWithForm();
    const editor = fillForm(scenario);
    editor.submit();

    editor.setAnswer("voted", "999");

    expect(getFirstEntry(scenario).report.answers.voted).toBe(412);
    expect(listStates(scenario)).toHaveLength(1);
  });
});

describe("a repeatable form", () => {
  const form = { isRepeatable: true };

  test("can be filed again", async () => {
    const scenario = await startWithForm({ form });

    await sendReport(scenario);
    await sendReport(scenario);

    expect(listStates(scenario)).toEqual(["sent", "sent"]);
  });

  test("is never missed", async () => {
    expect(listStates(await startWithForm({ form, time: "13:00" }))).toEqual([]);
  });

  test("leaves neither a row nor a file when its draft is discarded", async () => {
    const scenario = await startWithForm({ form });
    const editor = fillForm(scenario);
    await addPhotos(scenario, editor, 1);

    editor.discard();

    expect(listStates(scenario)).toEqual([]);
    expect(listPhotoFiles(scenario)).toEqual([]);
  });
});
