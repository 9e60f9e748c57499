import type { Telephony } from "@/lib/device/telephony";

import type { FakeProcess } from "./process";

export function createFakeTelephony(process: FakeProcess): Telephony {
  const { state } = process;

  async function composeSms(phoneNumber: string, body: string): Promise<void> {
    const phone = state.getState();
    if (!phone.hasSimCard) throw new Error("SMS is not available");
    if (phone.isComposerOpen) throw new Error("An SMS composer is already open");
    state.setState({
      composedSms: [...phone.composedSms, { phoneNumber, body }],
      isComposerOpen: true,
      // Android's composer is another app; that of iOS is a sheet inside this one.
      isAppInFront: phone.isAppInFront && process.platform === "ios",
    });
    await new Promise((resolve) => process.watch(({ isComposerOpen }) => isComposerOpen, resolve));
  }

  function openDialer(phoneNumber: string): void {
    const { hasSimCard, dialedNumbers } = state.getState();
    if (!hasSimCard) throw new Error("Calls are not available");
    state.setState({ dialedNumbers: [...dialedNumbers, phoneNumber] });
  }

  return {
    composeSms: (phoneNumber, body) => process.call(() => composeSms(phoneNumber, body)),
    openDialer: (phoneNumber) => process.call(() => openDialer(phoneNumber)),
  };
}
