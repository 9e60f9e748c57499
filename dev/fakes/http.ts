import type { UploadFile, UploadRequest } from "@/lib/device/files";
import type { Fetch } from "@/lib/device/network";

import { concatBytes } from "./media";
import type { FakeNetwork, FakeRequest, FakeResponse } from "./network";
import type { FakeProcess } from "./process";

const BOUNDARY = "fake-phone-multipart-boundary";

type Outgoing = Omit<FakeRequest, "route" | "time">;

/** Jest's native presets replace FormData with a class that Node's fetch does not accept. */
function encodeMultipart(upload: UploadRequest, file: Uint8Array): Uint8Array<ArrayBuffer> {
  const partStart = `--${BOUNDARY}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries(upload.fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`,
  );
  const fileName = upload.filePath.split("/").at(-1);
  const fileHeader = `${partStart}"file"; filename="${fileName}"\r\nContent-Type: ${upload.mimeType}`;
  const encoder = new TextEncoder();
  return concatBytes([
    encoder.encode(`${fieldParts.join("")}${fileHeader}\r\n\r\n`),
    file,
    encoder.encode(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

export function createFakeHttp(
  process: FakeProcess,
  network: FakeNetwork,
  files: Map<string, Uint8Array>,
): { fetch: Fetch; uploadFile: UploadFile } {
  function send(
    outgoing: Outgoing,
    signal: AbortSignal | null | undefined,
    onProgress?: () => void,
  ): Promise<FakeResponse> {
    const route = `${outgoing.method} ${new URL(outgoing.url).pathname}`;
    return new Promise((resolve, reject) => {
      signal?.addEventListener("abort", () => reject(new Error(`${route} was aborted`)));
      const request = { ...outgoing, route, time: process.clock.getTime() };
      network.send(request, onProgress).then(resolve, reject);
    });
  }

  return {
    fetch: (url, init) =>
      process.call(async () => {
        const method = init.method ?? "GET";
        const headers = Object.fromEntries(new Headers(init.headers));
        const body = init.body ? String(init.body) : undefined;
        const response = await send({ url, method, headers, body }, init.signal);
        return new Response(response.body || null, response);
      }),
    uploadFile: (upload) =>
      process.call(() => {
        const file = files.get(upload.filePath);
        if (!file) throw new Error(`ENOENT: no file at filePath=${upload.filePath}`);
        const headers = {
          ...upload.headers,
          "Content-Type": `multipart/form-data; boundary=${BOUNDARY}`,
        };
        const body = encodeMultipart(upload, file);
        const outgoing = { url: upload.url, method: "POST", headers, body };
        return send(outgoing, upload.signal, upload.onProgress);
      }),
  };
}
