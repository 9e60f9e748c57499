import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { FakePhone } from "../fakePhone";
import { PermissionControls } from "./panel/PermissionControls";

interface PhoneProps {
  phone: FakePhone;
}

function NotificationButtons({ phone, count }: PhoneProps & { count: number }): ReactNode {
  const notifications = useStore(phone.state, (state) => state.shownNotifications);
  return notifications.slice(-count).map(({ id, title, body }) => (
    <button key={id} className="notification" onClick={() => phone.tapNotification(id)}>
      <strong>{title}</strong>
      {body}
    </button>
  ));
}

function SystemApp({
  phone,
  title,
  children,
}: PhoneProps & { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="system-screen controls" aria-label={title}>
      <h2>{title}</h2>
      {children}
      <button onClick={phone.returnToApp}>Back to Pollpost</button>
    </section>
  );
}

/** What the operating system draws over the app. */
export function SystemOverlays({ phone }: PhoneProps): ReactNode {
  const state = useStore(phone.state);
  const sms = state.composedSms.at(-1);

  if (state.isLocked) {
    return (
      <section className="system-screen lock-screen controls" aria-label="Lock screen">
        <h2>Phone locked</h2>
        <p>JavaScript timers have stopped, as on Android.</p>
        <NotificationButtons phone={phone} count={3} />
        <button onClick={phone.unlock}>Unlock</button>
      </section>
    );
  }
  if (state.isComposerOpen) {
    return (
      <SystemApp phone={phone} title={`SMS to ${sms?.phoneNumber}`}>
        <p className="sms">{sms?.body}</p>
      </SystemApp>
    );
  }
  if (state.isSettingsOpen) {
    return (
      <SystemApp phone={phone} title="Phone settings">
        <PermissionControls phone={phone} />
      </SystemApp>
    );
  }
  return (
    <aside className="system-banners" aria-label="Notifications">
      <NotificationButtons phone={phone} count={1} />
      {state.dialedNumbers.length > 0 && (
        <p key={state.dialedNumbers.length} className="notification">
          Calling {state.dialedNumbers.at(-1)}
        </p>
      )}
    </aside>
  );
}
