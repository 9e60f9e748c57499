import { useMutation } from "@tanstack/react-query";

import { logError } from "@/lib/log";
import {
  getPackageStatus,
  type PackageStatus,
  scanPackage,
  type ScanResult,
} from "@/lib/packages/receipts";
import { useObserver } from "@/stores/session";

import { useLocalQuery } from "./useLocalQuery";

export function usePackageStatus(): PackageStatus {
  return useLocalQuery({
    key: ["package"],
    topics: ["package", "assignment", "outbox"],
    read: getPackageStatus,
  });
}

interface PackageScan {
  /** Null while no scan has been checked. */
  result: ScanResult | "saveFailed" | null;
  scan(payload: string): void;
  reset(): void;
}

/** Checks one scan. The scanner repeats a code in view, so later ones wait for `reset`. */
export function usePackageScan(): PackageScan {
  const observer = useObserver();
  const { mutate, reset, data, isIdle, isError } = useMutation({
    mutationFn: (payload: string) => scanPackage(observer, payload),
    networkMode: "always",
    gcTime: 0,
    onSuccess: (result) =>
      observer.services.playHaptic(result === "wrongPackage" ? "error" : "success"),
    onError: (error) => logError("Storing the package receipt", error),
  });

  return {
    result: isError ? "saveFailed" : (data ?? null),
    scan(payload) {
      if (isIdle) mutate(payload);
    },
    reset,
  };
}
