import { type ReactNode, Suspense, use } from "react";

import { App } from "@/App";

import { type PreviewSession, startPreviewSession } from "./session";
import { SystemOverlays } from "./SystemOverlays";

let startup: Promise<PreviewSession> | undefined;

function getSession(): Promise<PreviewSession> {
  return (startup ??= startPreviewSession());
}

function RunningApp(): ReactNode {
  const { phone, runtime } = use(getSession());
  return (
    <>
      <App services={runtime.services} />
      <SystemOverlays phone={phone} />
    </>
  );
}

/** The app on a fake phone. A page load is a cold start. */
export function PreviewApp(): ReactNode {
  return (
    <Suspense>
      <RunningApp />
    </Suspense>
  );
}
