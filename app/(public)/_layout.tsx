import { Stack } from "expo-router";
import type { ReactNode } from "react";

export const unstable_settings = { anchor: "sign-in" };

export default function PublicLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
