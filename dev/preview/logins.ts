import logins from "../logins.json";
import type { PreviewSession } from "./session";

export type TestLogin = (typeof logins.observers)[number];

export function findSignedInLogin(session: PreviewSession | undefined): TestLogin | undefined {
  const signedInCode = session?.runtime.settings.store.getState().observerCode;
  return logins.observers.find(({ observerCode }) => observerCode === signedInCode);
}
