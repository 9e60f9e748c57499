import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { logError } from "@/lib/log";
import { useServices } from "@/stores/runtime";
import { useSetting } from "@/stores/session";
import { spacing } from "@/theme";

interface ContactButtonsProps extends Pick<ComponentProps<typeof Button>, "variant" | "size"> {
  getSmsBody(): string | Promise<string>;
}

/** Call and SMS. If the phone can do neither, it shows what to use on another one. */
export function ContactButtons({ getSmsBody, ...buttonProps }: ContactButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { telephony } = useServices();
  const phone = useSetting("teamPhone");
  // Medium buttons stand where the full labels would wrap in French and Spanish.
  const hasShortLabels = buttonProps.size === "medium";
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);
  if (phone === null) return null;

  async function callTeam(phoneNumber: string): Promise<void> {
    setFailure(null);
    await telephony.openDialer(phoneNumber).catch((error: unknown) => {
      logError("Opening the dialer", error);
      const title = t("sos.contact.callFailed", { phone: phoneNumber });
      setFailure({ title, message: t("sos.contact.callFailedDetail") });
    });
  }

  async function composeSms(phoneNumber: string): Promise<void> {
    setFailure(null);
    const body = await getSmsBody();
    await telephony.composeSms(phoneNumber, body).catch((error: unknown) => {
      logError("Opening the SMS composer", error);
      const title = t("sos.contact.smsFailed", { phone: phoneNumber });
      setFailure({ title, message: t("sos.contact.smsFailedDetail", { body }) });
    });
  }

  const sharedProps = { ...buttonProps, style: styles.button };
  return (
    <>
      {failure && <Banner tone="warning" icon="warning" isAlert {...failure} />}
      <View style={styles.row}>
        <Button
          {...sharedProps}
          icon="call"
          label={t(hasShortLabels ? "sos.contact.callShort" : "sos.contact.call")}
          accessibilityLabel={t("sos.contact.call")}
          onPress={() => void callTeam(phone)}
        />
        <Button
          {...sharedProps}
          icon="chatbox"
          label={t(hasShortLabels ? "sos.contact.smsShort" : "sos.contact.sms")}
          accessibilityLabel={t("sos.contact.sms")}
          onPress={() => void composeSms(phone)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
