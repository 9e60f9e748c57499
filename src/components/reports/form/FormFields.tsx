import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { buildSections, type Section } from "@/lib/forms/layout";
import type { SumCheck } from "@/lib/forms/types";
import { useEditorState, useReportEditor } from "@/stores/reportEditor";
import { spacing } from "@/theme";

import { NumberTable } from "./NumberTable";
import { Question } from "./Question";
import { SumNotice } from "../SumNotice";

function LiveSumNotice({ check }: { check: SumCheck }): ReactNode {
  const { t } = useTranslation();
  const { fields } = useReportEditor().definition;
  const mismatch = useEditorState(({ evaluation }) =>
    evaluation.sumMismatches.find((candidate) => candidate.check === check),
  );
  if (!mismatch) return null;
  return <SumNotice title={t("reports.sums.title")} mismatch={mismatch} fields={fields} />;
}

function SectionTitle({ section }: { section: Section }): ReactNode {
  const isVisible = useEditorState(({ evaluation }) =>
    section.fields.some(({ id }) => evaluation.visibleIds.has(id)),
  );
  if (!isVisible) return null;
  return (
    <Text role="heading" variant="heading" style={styles.title}>
      {section.title}
    </Text>
  );
}

/** Lays a form out. It reads no answer: each part subscribes to the state that it shows. */
export function FormFields({ isReadOnly }: { isReadOnly: boolean }): ReactNode {
  const sections = buildSections(useReportEditor().definition);
  return (
    <View style={styles.fields}>
      {sections.map((section, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {section.title !== null && <SectionTitle section={section} />}
          {section.blocks.map((block) => (
            <Fragment key={block.fields[0].id}>
              {block.kind === "table" ? (
                <NumberTable block={block} isReadOnly={isReadOnly} />
              ) : (
                <Question field={block.fields[0]} number={block.number} isReadOnly={isReadOnly} />
              )}
              {block.sumChecks.map((check, checkIndex) => (
                <LiveSumNotice key={checkIndex} check={check} />
              ))}
            </Fragment>
          ))}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  // Closer to its questions than to the section before it.
  title: { marginTop: spacing.xxs, marginBottom: -spacing.xs },
});
