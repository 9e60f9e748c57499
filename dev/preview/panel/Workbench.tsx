import { type ReactNode, useEffect, useRef, useState } from "react";

import { PREVIEW_READY_EVENT, type PreviewSession } from "../session";
import { ControlPanel } from "./ControlPanel";

/** The app at phone size, beside the controls of its fake phone. */
export function Workbench(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [session, setSession] = useState<PreviewSession>();

  useEffect(() => {
    const attachSession = (): void => setSession(frame.current?.contentWindow?.preview);
    window.addEventListener(PREVIEW_READY_EVENT, attachSession);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, attachSession);
  }, []);

  function relaunchApp(): void {
    setSession(undefined);
    frame.current?.contentWindow?.location.replace("/");
  }

  return (
    <main className="workbench">
      <iframe ref={frame} className="phone" title="Pollpost" src={window.location.pathname} />
      <div className="panel controls">
        <h1>Pollpost preview</h1>
        <p>The real app and server, on a simulated Android phone.</p>
        {session && <ControlPanel session={session} onShutDown={relaunchApp} />}
      </div>
    </main>
  );
}
