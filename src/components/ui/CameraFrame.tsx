import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/theme";

import { Button } from "./Button";
import { DarkScreen } from "./DarkScreen";
import { IconButton } from "./IconButton";
import { IllustratedState } from "./IllustratedState";
import { PinnedTextArea } from "./PinnedTextArea";
import { Screen } from "./Screen";
import { Text } from "./Text";

interface CameraFrameProps {
  title: string;
  /** Tells the observer what to point the camera at. */
  hint: string;
  permission: "granted" | "missing" | "blocked";
  /** Says why the camera is needed. */
  deniedMessage: string;
  /** Requests a missing permission, or opens the phone's settings for a blocked one. */
  onAllow(): void;
  /** Returns the camera view, and any guide over it. It fills the viewfinder. */
  renderCamera(isTorchOn: boolean): ReactNode;
  /** Centred below the viewfinder, such as a shutter button. */
  control?: ReactNode;
}

/** A whole screen around a camera: header, viewfinder, torch, and the state without permission. */
export function CameraFrame({
  title,
  hint,
  permission,
  deniedMessage,
  onAllow,
  renderCamera,
  control,
}: CameraFrameProps): ReactNode {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (permission !== "granted") {
    const label = t(
      permission === "blocked" ? "common.camera.openSettings" : "common.camera.allow",
    );
    return (
      <Screen title={title} footer={<Button label={label} onPress={onAllow} />}>
        <IllustratedState
          scene="camera"
          badge="warning"
          title={t("common.camera.deniedTitle")}
          message={deniedMessage}
        />
      </Screen>
    );
  }

  return (
    <DarkScreen title={title}>
      <View style={styles.viewfinder}>{renderCamera(isTorchOn)}</View>
      <PinnedTextArea>
        <Text variant="label" weight="regular" color={colors.white} isCentered style={styles.hint}>
          {hint}
        </Text>
      </PinnedTextArea>
      <View style={styles.controls}>
        {control ? <View style={styles.spacer} /> : null}
        {control}
        <IconButton
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          label={t("common.camera.torch")}
          variant={isTorchOn ? "outlined" : "overlay"}
          isOn={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, marginHorizontal: spacing.xs, borderRadius: radii.xl, overflow: "hidden" },
  hint: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingVertical: spacing.md,
  },
  spacer: { width: sizes.touchTarget },
});
