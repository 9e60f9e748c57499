import createClient, { type Client } from "openapi-fetch";

import type { paths } from "@/lib/api/schema";

import logins from "../../logins.json";
import type { PreviewSession } from "../session";
import type { Action } from "./ActionGroup";

const TRACKING_INTERVAL_SEC = 60;

function createStaffClient(baseUrl: string, key: string): Client<paths> {
  const client = createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${key}` } });
  client.use({
    async onResponse({ response }) {
      if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
    },
  });
  return client;
}

/** What a coordinator or the security team can do to the signed-in observer, by the staff API. */
export function createTeamActions({ runtime }: PreviewSession): Action[] {
  const coordinator = createStaffClient(runtime.services.apiUrl, logins.staffKeys.coordinator);
  const security = createStaffClient(runtime.services.apiUrl, logins.staffKeys.security);

  function getObserverCode(): string {
    const { observerCode } = runtime.settings.store.getState();
    if (!observerCode) throw new Error("Sign in first.");
    return observerCode;
  }

  async function sendMessage(): Promise<string> {
    await coordinator.POST("/staff/messages", {
      body: {
        audience: { observerCodes: [getObserverCode()] },
        sender: "coordinator",
        title: "Stay for the count",
        body: "Please stay until the record is signed, and photograph every page of it.",
      },
    });
    return "Message sent.";
  }

  async function switchTracking(enabled: boolean): Promise<string> {
    const audience = { observerCodes: [getObserverCode()] };
    await security.PUT("/staff/tracking", {
      body: { audience, enabled, intervalSec: TRACKING_INTERVAL_SEC },
    });
    return enabled ? `Tracking is on, every ${TRACKING_INTERVAL_SEC} s.` : "Tracking is off.";
  }

  async function requestLocation(): Promise<string> {
    await security.POST("/staff/location-requests", { body: { observerCode: getObserverCode() } });
    return "Location requested.";
  }

  async function resolveAlarms(): Promise<string> {
    const { data } = await security.GET("/staff/alarms");
    const alarms = data?.items ?? [];
    for (const { id } of alarms) {
      await security.POST("/staff/alarms/{id}/resolve", { params: { path: { id } } });
    }
    return `Alarms resolved: ${alarms.length}.`;
  }

  return [
    { label: "Send a message", run: sendMessage },
    { label: "Tracking on", run: () => switchTracking(true) },
    { label: "Tracking off", run: () => switchTracking(false) },
    { label: "Request location", run: requestLocation },
    { label: "Resolve alarms", run: resolveAlarms },
  ];
}
