import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { selectLanguage } from "@/lib/i18n/i18n";
import { runDetached } from "@/lib/log";
import { type Language, LANGUAGE_CODES, LANGUAGES } from "@/locales";
import { useRuntime } from "@/stores/runtime";
import { useSetting } from "@/stores/session";
import { spacing } from "@/theme";

export function LanguageRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const { settings } = useRuntime();
  const chosenLanguage = useSetting("language");
  const [isOpen, setIsOpen] = useState(false);

  function chooseLanguage(language: Language | null): void {
    setIsOpen(false);
    runDetached("Saving the language", settings.update({ language }));
  }

  return (
    <>
      <ListRow
        title={t("profile.language.title")}
        subtitle={LANGUAGES[selectLanguage([i18n.language])].name}
        leading={<IconTile icon="language-outline" tone="info" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("profile.language.title")}
        message={t("profile.language.message")}
      >
        <View role="radiogroup" aria-label={t("profile.language.title")} style={styles.options}>
          {[null, ...LANGUAGE_CODES].map((language) => (
            <OptionRow
              key={language ?? "phone"}
              kind="radio"
              label={language ? LANGUAGES[language].name : t("profile.language.followPhone")}
              isSelected={language === chosenLanguage}
              onPress={() => chooseLanguage(language)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.xs } });
