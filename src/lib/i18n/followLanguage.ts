import type { DeviceServices } from "@/lib/device/services";
import { runDetached } from "@/lib/log";
import type { Settings } from "@/lib/session/settings";

import { i18n, selectLanguage } from "./i18n";

/** Keeps the app's language at the observer's choice or, without one, at the phone's. */
export function followLanguage(services: DeviceServices, settings: Settings): void {
  function updateLanguage(): void {
    const language = selectLanguage([
      settings.store.getState().language,
      ...services.getLanguageTags(),
    ]);
    if (language !== i18n.language)
      runDetached("Changing the language", i18n.changeLanguage(language));
  }

  updateLanguage();
  settings.store.subscribe(updateLanguage);
  // Android can change the phone's language without restarting the app.
  services.lifecycle.subscribe(updateLanguage);
}
