import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/theme";

import { LightStatusBar } from "./LightStatusBar";
import { ScreenHeader } from "./ScreenHeader";

/** The background, safe areas and header around a camera or a photo. */
export function DarkScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      <ScreenHeader title={title} isDark />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.navy } });
