import { createApi } from "@/lib/api/client";
import { ApiError, isRequestError } from "@/lib/api/errors";
import { readData } from "@/lib/api/responses";
import type { Schemas } from "@/lib/api/types";
import type { DeviceServices } from "@/lib/device/services";
import { i18n } from "@/lib/i18n/i18n";

export type AccountFailure =
  "wrongCredentials" | "disabled" | "tooManyAttempts" | "offline" | "serverError";

export interface Credentials {
  login: string;
  password: string;
}

function getAccountFailure(error: unknown): AccountFailure {
  if (!isRequestError(error)) throw error;
  if (!(error instanceof ApiError)) return "offline";
  if (error.code === "disabled") return "disabled";
  if (error.status === 429) return "tooManyAttempts";
  return error.status === 401 || error.status === 422 ? "wrongCredentials" : "serverError";
}

function createAnonymousClient(services: DeviceServices): ReturnType<typeof createApi>["client"] {
  return createApi({ services, getToken: async () => null }).client;
}

export async function requestLogin(
  services: DeviceServices,
  body: Credentials,
): Promise<Schemas["LoginResponse"] | AccountFailure> {
  const call = createAnonymousClient(services).POST("/auth/login", { body });
  return readData(call).catch(getAccountFailure);
}

/** Resolves to null once the server has the request, whether or not the account exists. */
export async function requestPasswordReset(
  services: DeviceServices,
  login: string,
): Promise<AccountFailure | null> {
  const body = { login, language: i18n.language };
  const call = createAnonymousClient(services).POST("/auth/reset", { body });
  return call.then(() => null, getAccountFailure);
}
