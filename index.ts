import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { excludeDocumentsFromBackup } from "@/lib/device/expo/backup";
import { startPeriodicSync } from "@/lib/device/expo/periodicSync";
import { createExpoServices } from "@/lib/device/expo/services";
import { createWakeApp } from "@/lib/device/expo/wakeApp";
import type { DeviceServices } from "@/lib/device/services";
import { runDetached } from "@/lib/log";
import { getAppRuntime, runBackgroundSync } from "@/lib/sync/appRuntime";

// The background tasks are defined while this module loads: the system can start the app without
// a screen, and it unregisters a task that is not defined by then.
const wakeApp = createWakeApp(() => getAppRuntime(services).start());
const services: DeviceServices = createExpoServices(wakeApp);
startPeriodicSync(() => runBackgroundSync(services));
runDetached("Excluding the documents from backups", excludeDocumentsFromBackup());

registerRootComponent(() => createElement(App, { services }));
