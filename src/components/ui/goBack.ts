import { router } from "expo-router";

/** Goes to the previous screen, or to Home from a screen that a link or a notification opened. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
