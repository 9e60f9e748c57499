import { createApi } from "@/lib/api/client";
import { ApiError, isRequestError } from "@/lib/api/errors";
import { readData } from "@/lib/api/responses";
import type { DeviceServices } from "@/lib/device/services";
import type { ObserverContext } from "@/lib/observer/context";

import type { Settings } from "./settings";

const TOKEN_KEY = "sessionToken";
const SIGNED_OUT_TOKEN_KEY = "signedOutToken";
const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

export interface Tokens {
  /** Rejects while secure storage is unreadable, which says nothing about the session. */
  read(): Promise<string | null>;
  isCurrent(token: string | null): boolean;
  write(token: string): Promise<void>;
  delete(): Promise<void>;
  refreshIfDue(context: ObserverContext): Promise<void>;
  /** Deletes the token, and keeps a copy until the server has ended its session. */
  retire(): Promise<void>;
  /** Ends the session of a retired token. Without a connection, the next call tries again. */
  revokeRetired(): Promise<void>;
}

export function createTokens(services: DeviceServices, settings: Settings): Tokens {
  const { secureStorage, clock } = services;
  let cachedToken: string | null | undefined;

  async function read(): Promise<string | null> {
    if (cachedToken === undefined) cachedToken = await secureStorage.getItem(TOKEN_KEY);
    return cachedToken;
  }

  async function write(token: string): Promise<void> {
    await secureStorage.setItem(TOKEN_KEY, token);
    cachedToken = token;
    await settings.update({ tokenIssuedAt: clock.getTime() });
  }

  async function deleteToken(): Promise<void> {
    cachedToken = null;
    await secureStorage.removeItem(TOKEN_KEY);
  }

  return {
    read,
    isCurrent: (token) => token === cachedToken,
    write,
    delete: deleteToken,
    async refreshIfDue(context) {
      const ageMs = Math.abs(clock.getTime() - settings.store.getState().tokenIssuedAt);
      if (ageMs < REFRESH_INTERVAL_MS) return;
      const { token } = await readData(context.api.client.POST("/auth/refresh"));
      if (context.authorization.getState().isAuthorized) await write(token);
    },
    async retire() {
      const token = await read();
      if (token) await secureStorage.setItem(SIGNED_OUT_TOKEN_KEY, token);
      await deleteToken();
    },
    async revokeRetired() {
      const token = await secureStorage.getItem(SIGNED_OUT_TOKEN_KEY);
      if (!token) return;
      try {
        await createApi({ services, getToken: async () => token }).client.POST("/auth/logout");
      } catch (error) {
        if (!isRequestError(error)) throw error;
        const isAlreadyEnded = error instanceof ApiError && error.status === 401;
        if (!isAlreadyEnded) return;
      }
      await secureStorage.removeItem(SIGNED_OUT_TOKEN_KEY);
    },
  };
}
