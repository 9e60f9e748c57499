import * as Linking from "expo-linking";
import * as SMS from "expo-sms";

import type { Telephony } from "../telephony";

export const telephony: Telephony = {
  async composeSms(phoneNumber, body) {
    await SMS.sendSMSAsync(phoneNumber, body);
  },
  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^+\d]/g, "")}`);
  },
};
