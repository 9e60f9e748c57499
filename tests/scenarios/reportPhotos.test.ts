import { getPhotoPath } from "@/lib/reports/photos";
import { createField } from "@tests/support/formFixtures";
import {
  addPhotos,
  capturePhoto,
  fillForm,
  listPhotoFiles,
  listStates,
  openEditor,
  startWithForm,
} from "@tests/support/reports";

describe("a draft's photos", () => {
  test.each([
    [
      { width: 3000, height: 4000 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 1000, height: 800 },
      { width: 1000, height: 800 },
    ],
  ])("R14: an upright photo of %j is stored at %j", async (photoSize, expectedSize) => {
    const scenario = await startWithForm();
    scenario.phone.set({ photoSize });

    await addPhotos(scenario, openEditor(scenario), 1);

    expect(scenario.phone.app.camera.compressedSizes).toEqual([expectedSize]);
  });

  test("a photo whose file could not be moved is added at the next try", async () => {
    const scenario = await startWithForm();
    const { services } = scenario.observer;
    const editor = openEditor(scenario);
    const photo = await capturePhoto(scenario);
    const compressImage = jest.spyOn(services, "compressImage");
    jest.spyOn(services.files, "moveToDocuments").mockRejectedValueOnce(new Error("ENOSPC"));
    await editor.addPhoto("sheet", photo);
    expect(scenario.takeLoggedErrors()).toEqual([expect.stringContaining("Storing a photo")]);

    expect(await editor.addPhoto("sheet", photo)).toBe("added");
    // On a phone, the first compression has deleted the camera's file.
    expect(compressImage).toHaveBeenCalledTimes(1);
  });

  test("removing a photo deletes its file", async () => {
    const scenario = await startWithForm();
    const editor = openEditor(scenario);
    await addPhotos(scenario, editor, 2);
    const [, keptId] = editor.store.getState().answers.sheet;

    editor.setAnswer("sheet", [keptId]);

    expect(listPhotoFiles(scenario)).toEqual([getPhotoPath(scenario.observer, keptId)]);
  });

  test("a photo taken before closing can be accepted after it", async () => {
    const scenario = await startWithForm({ time: "11:59:58" });
    const photo = await capturePhoto(scenario);
    await scenario.advanceTo("12:00:05");

    expect(await openEditor(scenario).addPhoto("sheet", photo)).toBe("added");
  });

  test("a hidden field's photos are not sent", async () => {
    const visibleIf = { fieldId: "sealed", anyOf: [false] };
    const fields = [createField("sealed", "bool"), createField("sheet", "photo", { visibleIf })];
    const scenario = await startWithForm({ form: { fields } });
    const editor = fillForm(scenario, { sealed: false });
    await addPhotos(scenario, editor, 1);
    editor.setAnswer("sealed", true);

    editor.submit();
    await scenario.phone.waitForIdle();

    expect(listStates(scenario)).toEqual(["sent"]);
    expect(await scenario.server.listMedia()).toEqual([]);
  });
});

describe("with storage full", () => {
  test("a photo whose row was refused is sent once there is space", async () => {
    const scenario = await startWithForm();
    const editor = fillForm(scenario);
    const { files } = scenario.observer.services;
    const { moveToDocuments } = files;
    jest.spyOn(files, "moveToDocuments").mockImplementation(async (uri, path) => {
      await moveToDocuments(uri, path);
      scenario.phone.set({ isStorageFull: true });
    });
    await addPhotos(scenario, editor, 1);
    expect(scenario.takeLoggedErrors()).toEqual([expect.stringContaining("Saving the draft")]);
    scenario.phone.set({ isStorageFull: false });

    editor.submit();
    await scenario.phone.waitForIdle();

    expect(await scenario.server.listMedia()).toHaveLength(1);
  });

  test("a photo is refused, and the draft does not name it", async () => {
    const scenario = await startWithForm();
    const editor = fillForm(scenario);
    const photo = await capturePhoto(scenario);
    scenario.phone.set({ isStorageFull: true });

    expect(await editor.addPhoto("sheet", photo)).toBe("notSaved");
    expect(scenario.takeLoggedErrors()).toEqual([expect.stringContaining("Storing a photo")]);
    expect(editor.store.getState().answers.sheet).toBeUndefined();
  });
});

test("signing out deletes the camera's file of a photo that was never accepted", async () => {
  const scenario = await startWithForm();
  const { uri } = await capturePhoto(scenario);

  await scenario.runtime.session.signOut();

  await expect(scenario.phone.app.services.compressImage(uri)).rejects.toThrow("ENOENT");
});
