/** No response came from the API: no signal, a timeout, or a captive portal's page. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

/** The API responded with an error. `code` is stable; `message` is technical English. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

/** The file of an upload is no longer on the phone. */
export class MissingFileError extends Error {
  override name = "MissingFileError";
  readonly code = "file_missing";
}

/** True for failures that bad signal or the server's answer explain, as opposed to a defect. */
export function isRequestError(error: unknown): error is NetworkError | ApiError {
  return error instanceof NetworkError || error instanceof ApiError;
}
