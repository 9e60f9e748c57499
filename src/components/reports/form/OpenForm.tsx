import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Screen } from "@/components/ui/Screen";
import { useFormatters } from "@/hooks/useFormatters";
import { useServerTime } from "@/hooks/useServerTime";
import { useEditedForm } from "@/stores/reportEditor";
import { spacing } from "@/theme";

import { DiscardButton } from "./DiscardButton";
import { FieldViewsContext } from "./FieldAnchor";
import { FormFields } from "./FormFields";
import { SaveStatus } from "./SaveStatus";
import { SendButton } from "./SendButton";

export function OpenForm(): ReactNode {
  const { t } = useTranslation();
  const { title, closesAt, isRepeatable } = useEditedForm();
  const duration = useFormatters().formatDuration(closesAt - useServerTime());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<string, View>());

  async function scrollToField(fieldId: string): Promise<void> {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    if (!contentRef.current) return;
    fieldViews.get(fieldId)?.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.xs), animated: !isMotionReduced });
    });
  }

  return (
    <Screen
      title={title}
      subtitle={
        isRepeatable ? t("reports.incident.anyTime") : t("reports.details.closesIn", { duration })
      }
      subheader={<SaveStatus />}
      footer={<SendButton label={t("reports.form.send")} onShowField={scrollToField} />}
      hasFooterDivider
      scrollRef={scrollRef}
    >
      <View ref={contentRef} collapsable={false}>
        <FieldViewsContext value={fieldViews}>
          <FormFields isReadOnly={false} />
        </FieldViewsContext>
      </View>
      {isRepeatable && <DiscardButton />}
    </Screen>
  );
}
