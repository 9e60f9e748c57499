import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "@/theme";

import { Text } from "./Text";
import { Title } from "./Title";

export interface SheetProps {
  isOpen: boolean;
  /** Called by a swipe down, a tap outside and Android's back button. */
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

/** The native modal handles the back button and keeps a screen reader inside the sheet. */
export function Sheet({ isOpen, onClose, title, message, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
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
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + spacing.xl}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={styles.sheet}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
              <View style={styles.text}>
                <Title>{title}</Title>
                {message ? <Text isMuted>{message}</Text> : null}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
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
