import { createPhoneWithoutServer } from "@tests/support/phoneWithoutServer";

import { createApi } from "./client";
import { MissingFileError, NetworkError } from "./errors";

const UPLOAD = { route: "/photos", filePath: "a.jpg", mimeType: "image/jpeg", fields: { id: "a" } };

async function createTestApi(overrides = {}) {
  const phone = await createPhoneWithoutServer();
  const services = { ...phone.launch(), ...overrides };
  services.files.writeBytes(UPLOAD.filePath, new Uint8Array(8));
  return { phone, services, api: createApi({ services, getToken: async () => "token" }) };
}

test("a request that ignores its abort signal still times out after 30 s", async () => {
  const { phone, api } = await createTestApi({ fetch: () => new Promise(() => {}) });
  const outcome = api.client.GET("/me").catch((error) => error);

  await phone.advance(30_000);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test("a background tick times a request out while timers are stopped", async () => {
  const { phone, api } = await createTestApi();
  phone.set({ networkMode: "hanging", isLocked: true });
  const outcome = api.urgentClient.GET("/tracking").catch((error) => error);
  await phone.advance(10_000);

  api.abortExpiredRequests();

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test("an upload that keeps making progress does not time out", async () => {
  const { phone, services, api } = await createTestApi({
    uploadFile: ({ onProgress }) =>
      new Promise((resolve) => {
        services.clock.setInterval(onProgress, 50_000);
        services.clock.setTimeout(() => resolve({ status: 201, body: '{"id": "a"}' }), 300_000);
      }),
  });
  const upload = api.upload(UPLOAD);

  await phone.advance(300_000);

  await expect(upload).resolves.toBeUndefined();
});

test("an upload is not acknowledged by a 2xx response without its id", async () => {
  const { api } = await createTestApi({
    uploadFile: async () => ({ status: 200, body: '{"portal": "accepted"}' }),
  });

  await expect(api.upload(UPLOAD)).rejects.toThrow(NetworkError);
});

test("an upload whose file is gone fails without a request", async () => {
  const { phone, api } = await createTestApi();

  await expect(api.upload({ ...UPLOAD, filePath: "gone.jpg" })).rejects.toThrow(MissingFileError);
  expect(phone.network.requests).toEqual([]);
});
