import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, use, useEffect } from "react";

import { AlarmOverlay } from "@/components/sos/AlarmOverlay";
import { useStartup } from "@/hooks/useStartup";
import { logError } from "@/lib/log";
import { ObserverRuntimeContext, useSession } from "@/stores/session";
import { fontSources } from "@/theme/fontSources";

void SplashScreen.preventAutoHideAsync();

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
function useAppFonts(): boolean {
  const [areFontsLoaded, error] = useFonts(fontSources);
  useEffect(() => {
    if (error) logError("Loading the fonts", error);
  }, [error]);
  return areFontsLoaded || error !== null;
}

export function RootNavigator(): ReactNode {
  const hasStarted = useStartup();
  const areFontsReady = useAppFonts();
  const { status } = useSession();
  const lastObserver = use(ObserverRuntimeContext);
  const isReady = hasStarted && areFontsReady;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={status === "signedIn"}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status !== "signedIn"}>
          <Stack.Screen name="(public)" />
        </Stack.Protected>
      </Stack>
      {/* Outside the guards, because an alarm's recording can outlast its session. */}
      {lastObserver && <AlarmOverlay key={lastObserver.observerId} />}
    </>
  );
}
