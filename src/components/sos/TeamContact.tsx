import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAlarm } from "@/hooks/useAlarm";
import { isActivated } from "@/lib/sos/rules";
import { getSmsBody, loadSignedOutSmsBody } from "@/lib/sos/sms";
import { useServices } from "@/stores/runtime";
import { useObserver, useSession, useSetting } from "@/stores/session";
import { spacing } from "@/theme";

import { ContactButtons } from "./ContactButtons";
import { StopAlarmSheet } from "./StopAlarmSheet";

function ContactCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const observerCode = useSetting("observerCode");
  const teamPhone = useSetting("teamPhone");
  if (observerCode === null || teamPhone === null) return null;

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="label">
          {t("sos.contact.title")}
        </Text>
        <Text variant="caption" isMuted>
          {t("sos.contact.message")}
        </Text>
      </View>
      <ContactButtons
        variant="danger"
        size="medium"
        getSmsBody={() => loadSignedOutSmsBody(services, observerCode)}
      />
    </Card>
  );
}

/** The alarm screen needs a session, so an alarm that outlives one is stopped from here. */
function ExpiredSessionContact(): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const alarm = useAlarm();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!alarm || !isActivated(alarm)) return <ContactCard />;

  return (
    <View style={styles.alarm}>
      <Banner
        tone="sos"
        icon="radio"
        isAlert
        title={t("sos.contact.runningTitle")}
        message={t("sos.contact.runningMessage")}
      />
      <ContactButtons variant="danger" size="medium" getSmsBody={() => getSmsBody(observer)} />
      <Button
        variant="secondary"
        size="medium"
        label={t("sos.stop.action")}
        onPress={() => setIsConfirming(true)}
      />
      <StopAlarmSheet alarm={alarm} isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </View>
  );
}

/** Call and SMS on the sign-in screen, for an observer whom the server has signed out. */
export function TeamContact(): ReactNode {
  const { status } = useSession();
  if (status === "expired") return <ExpiredSessionContact />;
  // A disabled account is plainly signed out after a restart, and its code is still known.
  return status === "signedIn" ? null : <ContactCard />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  alarm: { gap: spacing.xs },
});
