import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "@/stores/runtime";

/** Opens the stored session and returns whether that is done. A failure goes to the error screen. */
export function useStartup(): boolean {
  const runtime = useRuntime();
  const { isSuccess } = useQuery({
    queryKey: ["startup"],
    queryFn: () => runtime.start().then(() => true),
    networkMode: "always",
    gcTime: 0,
    retry: false,
    throwOnError: true,
  });
  return isSuccess;
}
