import { getSignOutBlockers, type SignOutBlockers } from "@/lib/sync/signOut";

import { useLocalQuery } from "./useLocalQuery";

export function useSignOutBlockers(): SignOutBlockers {
  return useLocalQuery({
    key: ["signOutBlockers"],
    topics: ["outbox", "reports", "sos"],
    read: getSignOutBlockers,
  });
}
