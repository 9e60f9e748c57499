import { openURL } from "expo-linking";
import { sendSMSAsync } from "expo-sms";

import { telephony } from "./telephony";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));

test("the tel: link holds only the number's plus sign and digits", async () => {
  await telephony.openDialer("+1 (202) 555-0100#*");

  expect(openURL).toHaveBeenCalledWith("tel:+12025550100");
});

test("composeSms rejects on a phone without an SMS app", async () => {
  jest.mocked(sendSMSAsync).mockRejectedValue(new Error("No SMS app"));

  await expect(telephony.composeSms("+12025550100", "SOS")).rejects.toThrow("No SMS app");
});
