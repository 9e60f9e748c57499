import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useFirstRunPermissions } from "@/hooks/useFirstRunPermissions";
import { useNotificationTaps } from "@/hooks/useNotificationTaps";

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactNode {
  useFirstRunPermissions();
  useNotificationTaps();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="alarm" options={{ animation: "fade", gestureEnabled: false }} />
    </Stack>
  );
}
