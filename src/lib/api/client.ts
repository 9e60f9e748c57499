import createClient, { type Client } from "openapi-fetch";

import type { DeviceServices } from "@/lib/device/services";

import { createDeadlines } from "./deadlines";
import { ApiError, isRequestError, MissingFileError, NetworkError } from "./errors";
import { assertAcknowledged, NOT_MODIFIED, parseResponse } from "./responses";
import type { paths } from "./schema";

const REQUEST_TIMEOUT_MS = 30_000;
const URGENT_REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

export interface Upload {
  /** The route, such as `/reports/<id>/photos`. */
  route: string;
  filePath: string;
  mimeType: string;
  fields: { id: string } & Record<string, string>;
}

/** Every call rejects with NetworkError or ApiError unless the API reported success. */
export interface Api {
  client: Client<paths>;
  /** The same client with a short timeout, so that a hung SOS request is soon repeated. */
  urgentClient: Client<paths>;
  upload(upload: Upload): Promise<void>;
  /** Resolves to the session token, or to null when there is none. */
  getToken(): Promise<string | null>;
  abortExpiredRequests(): void;
}

interface ApiOptions {
  services: Pick<DeviceServices, "apiUrl" | "clock" | "fetch" | "files" | "uploadFile">;
  getToken(): Promise<string | null>;
  /** Called with the token that the server refused. */
  onUnauthorized?(error: ApiError, token: string | null): void;
  onReachability?(isReachable: boolean): void;
}

type HeaderMap = Record<string, string>;

export function createApi({ services, getToken, onUnauthorized, onReachability }: ApiOptions): Api {
  const deadlines = createDeadlines(services.clock);

  async function sendAuthorized<Result>(
    send: (authorization: HeaderMap) => Promise<Result>,
  ): Promise<Result> {
    let token: string | null = null;
    try {
      token = await getToken();
      const result = await send(token ? { Authorization: `Bearer ${token}` } : {});
      onReachability?.(true);
      return result;
    } catch (error) {
      onReachability?.(error instanceof ApiError);
      if (error instanceof ApiError && error.status === 401) onUnauthorized?.(error, token);
      throw isRequestError(error) ? error : new NetworkError("Request failed", { cause: error });
    }
  }

  async function fetchChecked(request: Request, timeoutMs: number): Promise<Response> {
    const requestBody = await request.text();
    return sendAuthorized((authorization) =>
      deadlines.run(timeoutMs, async (signal, extend) => {
        const response = await services.fetch(request.url, {
          method: request.method,
          headers: { ...Object.fromEntries(request.headers), ...authorization },
          body: requestBody || undefined,
          signal,
        });
        const { status } = response;
        if (status === NOT_MODIFIED) return new Response(null, { status });
        extend();
        const body = await response.text();
        parseResponse(status, body);
        return new Response(body, {
          status,
          headers: { ETag: response.headers.get("ETag") ?? "" },
        });
      }),
    );
  }

  async function upload({ route, filePath, mimeType, fields }: Upload): Promise<void> {
    if (services.files.getSize(filePath) === null) {
      throw new MissingFileError(`No file at filePath=${filePath}`);
    }
    await sendAuthorized((headers) =>
      deadlines.run(UPLOAD_STALL_TIMEOUT_MS, async (signal, onProgress) => {
        const url = services.apiUrl + route;
        const request = { url, headers, filePath, mimeType, fields, signal, onProgress };
        const { status, body } = await services.uploadFile(request);
        assertAcknowledged(parseResponse(status, body), fields.id);
      }),
    );
  }

  function createTypedClient(timeoutMs: number): Client<paths> {
    return createClient<paths>({
      baseUrl: services.apiUrl,
      fetch: (request) => fetchChecked(request, timeoutMs),
    });
  }

  return {
    client: createTypedClient(REQUEST_TIMEOUT_MS),
    urgentClient: createTypedClient(URGENT_REQUEST_TIMEOUT_MS),
    upload,
    getToken,
    abortExpiredRequests: deadlines.abortExpired,
  };
}
