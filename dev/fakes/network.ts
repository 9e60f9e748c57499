import type { Fetch } from "@/lib/device/network";

import { type Hardware, waitForever } from "./process";

const SLOW_REQUEST_MS = 3000;
const SLOW_UPLOAD_MS = 20_000;
const PROGRESS_INTERVAL_MS = 1000;

export interface FakeRequest {
  method: string;
  url: string;
  /** Such as `POST /reports`. */
  route: string;
  headers: Record<string, string>;
  body: string | Uint8Array<ArrayBuffer> | undefined;
  /** The true time at which the app sent it. */
  time: number;
}

export interface FakeResponse {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

/** `forward` sends the request on, through the current network mode. */
export type Interceptor = (
  request: FakeRequest,
  forward: () => Promise<FakeResponse>,
) => Promise<FakeResponse>;

/** With `loseResponse` and `hangResponse` the server still receives the request. */
export type Fault = "loseRequest" | "loseResponse" | "hangRequest" | "hangResponse" | FakeResponse;

export interface FakeNetwork {
  /** Every request and upload that the app has attempted, in any mode. */
  requests: FakeRequest[];
  /** Returns a function that removes `interceptor`. The newest one runs first. */
  intercept(interceptor: Interceptor): () => void;
  /** Applies `fault` to the next `count` requests whose `route` equals or matches `route`. */
  injectFault(route: string | RegExp, fault: Fault, count?: number): () => void;
  send(request: FakeRequest, onProgress?: () => void): Promise<FakeResponse>;
}

const CAPTIVE_PORTAL_RESPONSE: FakeResponse = {
  status: 200,
  body: "<!doctype html><title>Guest Wi-Fi</title><p>Accept the terms to continue.",
  headers: { "Content-Type": "text/html" },
};

function failConnection(): never {
  throw new TypeError("Network request failed");
}

async function applyFault(
  fault: Fault,
  forward: () => Promise<FakeResponse>,
): Promise<FakeResponse> {
  if (typeof fault === "object") return fault;
  if (fault === "loseResponse" || fault === "hangResponse") await forward();
  return fault === "loseRequest" || fault === "loseResponse" ? failConnection() : waitForever();
}

export function createFakeNetwork(hardware: Hardware, realFetch: Fetch): FakeNetwork {
  const { clock, state, trackIo } = hardware;
  const requests: FakeRequest[] = [];
  const interceptors = new Set<Interceptor>();

  async function fetchFromServer({ url, ...request }: FakeRequest): Promise<FakeResponse> {
    const { method, headers, body } = request;
    const response = await realFetch(url, { method, headers, body, cache: "no-store" });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  }

  async function waitOnSlowLink(onProgress?: () => void): Promise<void> {
    const cancelProgress = onProgress && clock.setInterval(onProgress, PROGRESS_INTERVAL_MS);
    await new Promise<void>((resolve) =>
      clock.setTimeout(resolve, onProgress ? SLOW_UPLOAD_MS : SLOW_REQUEST_MS),
    );
    cancelProgress?.();
  }

  async function transmit(request: FakeRequest, onProgress?: () => void): Promise<FakeResponse> {
    if (state.getState().networkMode === "slow") await waitOnSlowLink(onProgress);
    switch (state.getState().networkMode) {
      case "offline":
      case "refused":
        return failConnection();
      case "hanging":
        return waitForever();
      case "captivePortal":
        return CAPTIVE_PORTAL_RESPONSE;
      default:
        return trackIo(fetchFromServer(request));
    }
  }

  function intercept(interceptor: Interceptor): () => void {
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  return {
    requests,
    intercept,
    injectFault(route, fault, count = 1) {
      let remainingCount = count;
      return intercept((request, forward) => {
        const isMatch =
          typeof route === "string" ? route === request.route : route.test(request.route);
        if (!isMatch || remainingCount === 0) return forward();
        remainingCount -= 1;
        return applyFault(fault, forward);
      });
    },
    send(request, onProgress) {
      requests.push(request);
      let forward = (): Promise<FakeResponse> => transmit(request, onProgress);
      for (const interceptor of interceptors) {
        const next = forward;
        forward = () => interceptor(request, next);
      }
      return forward();
    },
  };
}
