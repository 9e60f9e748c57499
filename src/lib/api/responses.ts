import { ApiError, NetworkError } from "./errors";

export const NOT_MODIFIED = 304;

function parseJsonObject(status: number, body: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(body));
  } catch (cause) {
    throw new NetworkError(`Response with status=${status} is not JSON`, { cause });
  }
}

/**
 * Returns the JSON of a 2xx response, and throws ApiError for the API's own error body.
 * Any other response came from a captive portal or a proxy, and throws NetworkError.
 */
export function parseResponse(status: number, body: string): Record<string, unknown> {
  const json = parseJsonObject(status, body);
  if (status >= 200 && status < 300) return json;
  if (typeof json.code === "string" && typeof json.detail === "string") {
    throw new ApiError(status, json.code, json.detail);
  }
  throw new NetworkError(`Response with status=${status} is not an API error`);
}

/** Throws NetworkError unless `json` acknowledges the write whose id is `expectedId`. */
export function assertAcknowledged(json: unknown, expectedId: string): void {
  if (Object(json).id !== expectedId) {
    throw new NetworkError(`Response does not echo id=${expectedId}`);
  }
}

/** Unwraps a call of the typed client. With `expectedId`, the response must echo that id. */
export async function readData<Data>(
  call: Promise<{ data?: Data }>,
  expectedId?: string,
): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new NetworkError("Response has no body");
  if (expectedId !== undefined) assertAcknowledged(data, expectedId);
  return data;
}
