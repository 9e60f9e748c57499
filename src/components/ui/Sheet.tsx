import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "@/theme";

import { ScreenHeader } from "./ScreenHeader";
import { Subtitle } from "./Subtitle";
import { Title } from "./Title";

export interface SheetProps {
  isOpen: boolean;
  /** Called by a swipe down, a tap outside, Android's back button and a change of screen. */
  onClose(): void;
  title: string;
  message?: string;
  children: ReactNode;
}

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/**
 * The native modal handles the back button and keeps a screen reader inside the sheet. It covers
 * the screen's header, so it repeats the header's SOS button and alarm bar.
 */
export function Sheet({ isOpen, onClose, title, message, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => {
    // The sheet slides away while the modal fades, and returns if it is opened again meanwhile.
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);
  useEffect(() => {
    // The modal would cover the screen that opens next, such as the alarm's.
    if (isOpen && !isFocused) onClose();
  }, [isOpen, isFocused, onClose]);

  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <View style={{ marginTop: insets.top }}>
          <ScreenHeader hasBackButton={false} />
        </View>
        <View style={styles.sheetArea}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            onClose={isOpen ? onClose : undefined}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            style={styles.sheet}
          >
            <BottomSheetScrollView>
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
                <View style={styles.text}>
                  <Title>{title}</Title>
                  {message ? <Subtitle>{message}</Subtitle> : null}
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  sheetArea: { flex: 1, pointerEvents: "box-none" },
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.white,
  },
  handle: { alignItems: "center", paddingVertical: spacing.sm },
  grip: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  text: { gap: spacing.xs, marginBottom: spacing.xs },
});
