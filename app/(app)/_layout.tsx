import { Stack } from "expo-router";
import type { ReactNode } from "react";


// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
