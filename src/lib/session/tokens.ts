import { createApi } from "@/lib/api/client";
import { ApiError, isRequestError } from "@/lib/api/errors";
import { readData } from "@/lib/api/responses";
import { hasElapsed } from "@/lib/clock/elapsed";
import type { DeviceServices } from "@/lib/device/services";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";

const TOKEN_KEY = "sessionToken";
const SIGNED_OUT_TOKEN_KEY = "signedOutToken";
const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** One item, so that no failed write can pair a token with another observer's data. */
interface StoredToken {
  observerId: string;
  token: string;
  issuedAt: number;
}

export interface Tokens {
  /** Rejects while secure storage is unreadable, which says nothing about the session. */
  read(observerId: string): Promise<string | null>;
  /** If storage refuses the token, memory holds it, and `refreshIfDue` stores it again. */
  write(observerId: string, token: string): Promise<void>;
  delete(): Promise<void>;
  refreshIfDue(context: ObserverContext): Promise<void>;
  /** Deletes the token, and keeps a copy until the server has ended its session. */
  retire(): Promise<void>;
  /** Ends the session of a retired token. Without a connection, the next call tries again. */
  revokeRetired(): Promise<void>;
}

export function createTokens(services: DeviceServices): Tokens {
  const { secureStorage, clock } = services;
  let cachedToken: StoredToken | null | undefined;
  let isWriteRefused = false;

  async function load(): Promise<StoredToken | null> {
    if (cachedToken !== undefined) return cachedToken;
    const stored = JSON.parse((await secureStorage.getItem(TOKEN_KEY)) ?? "null");
    // A write or a deletion during the read is newer.
    if (cachedToken === undefined) cachedToken = stored;
    return cachedToken ?? null;
  }

  async function storeCachedToken(): Promise<void> {
    try {
      await secureStorage.setItem(TOKEN_KEY, JSON.stringify(cachedToken));
      isWriteRefused = false;
    } catch (error) {
      logError("Storing the token", error);
      isWriteRefused = true;
    }
  }

  function write(observerId: string, token: string): Promise<void> {
    cachedToken = { observerId, token, issuedAt: clock.getTime() };
    return storeCachedToken();
  }

  async function deleteToken(): Promise<void> {
    cachedToken = null;
    await secureStorage.removeItem(TOKEN_KEY);
  }

  return {
    async read(observerId) {
      const stored = await load();
      return stored?.observerId === observerId ? stored.token : null;
    },
    write,
    delete: deleteToken,
    async refreshIfDue({ observerId, api, authorization }) {
      if (cachedToken && isWriteRefused) await storeCachedToken();
      if (!cachedToken || !hasElapsed(cachedToken.issuedAt, clock.getTime(), REFRESH_INTERVAL_MS))
        return;
      const { token } = await readData(api.client.POST("/auth/refresh"));
      if (authorization.getState().isAuthorized) await write(observerId, token);
    },
    async retire() {
      const stored = await load();
      await deleteToken();
      if (stored) await secureStorage.setItem(SIGNED_OUT_TOKEN_KEY, stored.token);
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
