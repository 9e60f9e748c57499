import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AlarmBar } from "@/components/sos/AlarmBar";
import { SosButton } from "@/components/sos/SosButton";
import { ScreenSlotsContext } from "@/components/ui/screenSlots";
import { i18n } from "@/lib/i18n/i18n";
import { useSession } from "@/stores/session";
import { colors } from "@/theme";

const SOS_SLOTS = { headerAction: <SosButton />, topBar: <AlarmBar /> };

export function RootProviders({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useSession().status === "signedIn";
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ScreenSlotsContext value={isSignedIn ? SOS_SLOTS : {}}>{children}</ScreenSlotsContext>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.white } });
