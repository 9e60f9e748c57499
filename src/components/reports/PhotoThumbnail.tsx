import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { getPhotoPath } from "@/lib/reports/photos";
import { useObserver } from "@/stores/session";
import { colors, radii, sizes, spacing, tones } from "@/theme";

import { PhotoImage } from "./PhotoImage";

export const photoStyles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: { width: 104, minHeight: 104, borderRadius: radii.sm },
});

interface PhotoThumbnailProps {
  photoId: string;
  /** Counts from 1 within the field. */
  number: number;
  onRemove?(): void;
}

/** A photo on the phone. A tap enlarges it, and removing it asks first. */
export function PhotoThumbnail({ photoId, number, onRemove }: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const observer = useObserver();
  const [openSheet, setOpenSheet] = useState<"view" | "remove" | null>(null);
  const source = { uri: observer.services.files.getUri(getPhotoPath(observer, photoId)) };
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View>
      <Touchable
        aria-label={t("reports.photos.view", { number })}
        onPress={() => setOpenSheet("view")}
      >
        <PhotoImage source={source} transition={150} style={[photoStyles.tile, styles.image]} />
      </Touchable>
      <Sheet
        isOpen={openSheet === "view"}
        title={t("reports.photos.name", { number })}
        onClose={closeSheet}
      >
        <PhotoImage source={source} contentFit="contain" style={{ height: 0.5 * height }} />
        <Button variant="secondary" label={t("common.close")} onPress={closeSheet} />
      </Sheet>
      {onRemove && (
        <>
          <Touchable
            aria-label={t("reports.photos.remove", { number })}
            onPress={() => setOpenSheet("remove")}
            style={styles.removeTarget}
          >
            <View style={styles.removeBadge}>
              <Icon name="close" size={18} color={colors.white} />
            </View>
          </Touchable>
          <ConfirmSheet
            isOpen={openSheet === "remove"}
            isDestructive
            title={t("reports.photos.removeTitle")}
            confirmLabel={t("reports.photos.removeConfirm")}
            cancelLabel={t("reports.photos.keep")}
            onConfirm={onRemove}
            onClose={closeSheet}
          >
            <PhotoImage source={source} contentFit="contain" style={{ height: 0.28 * height }} />
          </ConfirmSheet>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.sm, backgroundColor: tones.neutral.background },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xxs,
  },
  removeBadge: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.navy },
});
