import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { PermissionName, PermissionStatus } from "@/lib/device/permissions";

import type { FakePhone } from "../../fakePhone";

const PERMISSIONS: [PermissionName, string][] = [
  ["location", "Location while in use"],
  ["backgroundLocation", "Location always"],
  ["camera", "Camera"],
  ["microphone", "Microphone"],
  ["notifications", "Notifications"],
];
const STATUSES: PermissionStatus[] = ["granted", "missing", "blocked"];

export function PermissionControls({ phone }: { phone: FakePhone }): ReactNode {
  const { permissions, isAppInFront } = useStore(phone.state);

  /** A user changes a permission in the settings, so the app leaves the foreground and returns. */
  function setStatus(name: PermissionName, status: string): void {
    phone.set({ isAppInFront: false });
    phone.setPermissions({ [name]: status });
    phone.set({ isAppInFront });
  }

  return (
    <fieldset>
      <legend>Permissions</legend>
      {PERMISSIONS.map(([name, label]) => (
        <label key={name} className="setting">
          {label}
          <select
            value={permissions[name]}
            onChange={(event) => setStatus(name, event.target.value)}
          >
            {STATUSES.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}
    </fieldset>
  );
}
