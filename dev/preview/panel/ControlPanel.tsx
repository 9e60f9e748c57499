import type { ReactNode } from "react";
import { useStore } from "zustand";

import { NETWORK_MODES, type NetworkMode } from "../../fakes/state";
import logins from "../../logins.json";
import { findSignedInLogin } from "../logins";
import type { PreviewSession } from "../session";
import { type Action, ActionGroup } from "./ActionGroup";
import { PermissionControls } from "./PermissionControls";
import { createTeamActions } from "./teamActions";

const NETWORK_LABELS: Record<NetworkMode, string> = {
  online: "Online",
  slow: "Slow",
  offline: "Offline",
  refused: "Refused",
  hanging: "Hanging",
  captivePortal: "Captive portal",
};

const SWITCHES = [
  ["isLocked", "Locked"],
  ["isInCall", "In a call"],
  ["isStorageFull", "Storage full"],
  ["isLocationEnabled", "Location on"],
  ["hasGpsSignal", "GPS signal"],
] as const;

interface ControlPanelProps {
  session: PreviewSession;
  onShutDown(): void;
}

export function ControlPanel({ session, onShutDown }: ControlPanelProps): ReactNode {
  const { camera, phone } = session;
  const state = useStore(phone.state);

  const signInActions = logins.observers.map(({ fullName, observerCode, password }): Action => ({
    label: `${fullName.split(" ")[0]} · ${observerCode}`,
    run: () => session.signIn({ login: observerCode, password }),
  }));
  const processActions: Action[] = [
    { label: "Kill and restart", run: () => session.shutDown().then(onShutDown) },
    { label: "Reinstall", run: () => session.erase().then(onShutDown) },
  ];
  const scanActions: Action[] = [
    {
      label: "Own package",
      run: () => camera.scan(findSignedInLogin(session)?.packageCode ?? ""),
    },
    { label: "Another package", run: () => camera.scan("PACKAGE-OF-ANOTHER-OBSERVER") },
  ];

  return (
    <div className="groups">
      <ActionGroup title="Sign in as" actions={signInActions}>
        <p>
          Password: <code>{logins.observers[0]?.password}</code>
        </p>
      </ActionGroup>
      <fieldset>
        <legend>Network</legend>
        <div className="row">
          {NETWORK_MODES.map((networkMode) => (
            <button
              key={networkMode}
              aria-pressed={state.networkMode === networkMode}
              onClick={() => phone.set({ networkMode })}
            >
              {NETWORK_LABELS[networkMode]}
            </button>
          ))}
        </div>
      </fieldset>
      <ActionGroup title="Phone" actions={processActions}>
        <div className="row">
          {SWITCHES.map(([name, label]) => (
            <button
              key={name}
              aria-pressed={state[name]}
              onClick={() => phone.set({ [name]: !state[name] })}
            >
              {label}
            </button>
          ))}
        </div>
      </ActionGroup>
      <PermissionControls phone={phone} />
      <ActionGroup title="Show the scanner a QR code" actions={scanActions} />
      <ActionGroup title="Act as the team" actions={createTeamActions(session)} />
    </div>
  );
}
