import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getMaxPhotos, toList } from "@/lib/forms/answers";
import { useEditedForm } from "@/stores/reportEditor";
import { colors, spacing, tones } from "@/theme";

import { photoStyles, PhotoThumbnail } from "../PhotoThumbnail";
import type { FieldControl } from "./useFieldControl";

export function PhotoInput({ control }: { control: FieldControl }): ReactNode {
  const { t } = useTranslation();
  const form = useEditedForm();
  const { field, answer, isReadOnly, setAnswer } = control;
  const photoIds = toList(answer);
  const { foreground } = isReadOnly ? tones.neutral : tones.teal;

  function openCamera(): void {
    Keyboard.dismiss();
    router.navigate(`/report/${form.id}/camera?fieldId=${field.id}`);
  }

  return (
    <View style={photoStyles.grid}>
      {photoIds.map((photoId, index) => (
        <PhotoThumbnail
          key={photoId}
          photoId={photoId}
          number={index + 1}
          onRemove={() => setAnswer(photoIds.filter((id) => id !== photoId))}
        />
      ))}
      {photoIds.length < getMaxPhotos(field) && (
        <Touchable
          accessibilityHint={field.label}
          disabled={isReadOnly}
          onPress={openCamera}
          style={[photoStyles.tile, styles.addTile, isReadOnly && styles.readOnlyTile]}
        >
          <Icon name="camera-outline" size={26} color={foreground} />
          <Text
            variant="caption"
            weight="semibold"
            color={foreground}
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {t("reports.photos.take")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.selected,
  },
  readOnlyTile: { borderColor: colors.inputBorder, backgroundColor: tones.neutral.background },
});
