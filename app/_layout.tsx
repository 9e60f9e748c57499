import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { ErrorScreen } from "@/components/navigation/ErrorScreen";
import { RootErrorScreen } from "@/components/navigation/RootErrorScreen";
import { RootNavigator } from "@/components/navigation/RootNavigator";
import { RootProviders } from "@/components/navigation/RootProviders";

// Each screen has a boundary of its own, so its failure leaves the tabs and SOS working.
export const unstable_settings = { screenErrorBoundary: ErrorScreen };

/** Catches what fails outside any screen, such as opening the observer's database. */
export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <RootProviders>
      <RootErrorScreen {...props} />
    </RootProviders>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <RootProviders>
      <RootNavigator />
    </RootProviders>
  );
}
