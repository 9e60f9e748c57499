import { router, useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

interface LeaveGuardProps {
  /** True while leaving the screen would lose something. */
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before a back button or a swipe removes the screen. */
export function LeaveGuard({ isActive, ...texts }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => {
    if (navigation.isFocused()) setPendingAction(data.action);
    // The action came from a screen above, as when an alarm ends, so only that screen closes.
    else router.back();
  });

  function leaveScreen(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      {...texts}
      isOpen={pendingAction !== null}
      isDestructive
      onConfirm={leaveScreen}
      onClose={() => setPendingAction(null)}
    />
  );
}
