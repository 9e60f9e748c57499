import type { StoreApi } from "zustand/vanilla";

import { isRequestError } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { i18n } from "@/lib/i18n/i18n";
import { logError, runDetached } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { definePerObserver } from "@/lib/observer/perObserver";
import { getAccess, getAccessStore } from "@/lib/permissions/access";
import { checkRequirement, type RequirementName } from "@/lib/permissions/requirements";
import { createSerialRunner } from "@/lib/serialRunner";
import type { LocationStatus } from "@/lib/tracking/locationUpdates";

const PUSH_TOKEN_KEY = "pushToken";

type Device = Schemas["Device"];

interface Reporter extends Pick<Device, "trackingMode"> {
  acknowledgedJson: string | null;
  send(): Promise<void>;
}

async function sendIfChanged(context: ObserverContext): Promise<void> {
  const reporter = getReporter(context);
  const pushToken = await context.services.settingsStorage.getItem(PUSH_TOKEN_KEY);
  const access = getAccess(context);
  if (!access || !context.authorization.getState().isAuthorized) return;
  const isRequirementMet = (name: RequirementName): boolean =>
    checkRequirement(access, name).problem === null;
  const body: Device = {
    platform: context.services.platform,
    appVersion: context.services.appVersion,
    language: i18n.language,
    pushToken,
    trackingMode: reporter.trackingMode,
    permissions: {
      location: isRequirementMet("location"),
      camera: isRequirementMet("camera"),
      microphone: isRequirementMet("microphone"),
      notifications: isRequirementMet("notifications"),
    },
  };
  const json = JSON.stringify(body);
  if (json === reporter.acknowledgedJson) return;
  await context.api.client.PUT("/device", { body });
  reporter.acknowledgedJson = json;
}

const getReporter = definePerObserver((context): Reporter => ({
  trackingMode: "off",
  acknowledgedJson: null,
  send: createSerialRunner(() => sendIfChanged(context)),
}));

/** Tells the server the push token, permissions and tracking mode, if any of them has changed. */
export function reportDevice(context: ObserverContext): Promise<void> {
  return getReporter(context).send();
}

/** Reports each change at once. The next sync repeats a report that fails. */
export function startDeviceReports(
  context: ObserverContext,
  locationStore: StoreApi<LocationStatus>,
): () => void {
  const { push, network, settingsStorage } = context.services;
  const reporter = getReporter(context);

  function reportChange(): void {
    reporter.send().catch((error: unknown) => {
      if (!isRequestError(error)) logError("Reporting the device", error);
    });
  }

  /** The token is stored, so that a registration that hangs does not erase it on the server. */
  async function registerForPush(): Promise<void> {
    const pushToken = await push.register();
    if (pushToken === null) return;
    await settingsStorage.setItem(PUSH_TOKEN_KEY, pushToken);
    reportChange();
  }

  i18n.on("languageChanged", reportChange);
  const subscriptions = [
    () => i18n.off("languageChanged", reportChange),
    getAccessStore(context).subscribe(reportChange),
    locationStore.subscribe(({ mode }) => {
      reporter.trackingMode = mode === "unavailable" ? "off" : mode;
      reportChange();
    }),
    network.subscribe((isConnected) => {
      if (isConnected) runDetached("Registering for push", registerForPush());
    }),
    // Signing in again creates a new session, which holds no push token yet.
    context.authorization.subscribe(() => {
      reporter.acknowledgedJson = null;
    }),
  ];
  reportChange();
  runDetached("Registering for push", registerForPush());
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
