import { useFocusEffect } from "expo-router";
import { type ReactNode, useState } from "react";

import type { Form } from "@/lib/forms/storage";
import { createReportEditor } from "@/lib/reports/editor";
import { FormContext, ReportEditorContext } from "@/stores/reportEditor";
import { useObserver } from "@/stores/session";

interface EditorProviderProps {
  form: Form;
  formVersion: number;
  children: ReactNode;
}

/** Holds one editor for as long as it is mounted. Give it a new `key` for another version. */
export function EditorProvider({ form, formVersion, children }: EditorProviderProps): ReactNode {
  const observer = useObserver();
  const [editor] = useState(() => createReportEditor(observer, form.id, formVersion));
  // A reminder can open this form a second time, above this one.
  useFocusEffect(editor.reloadDraft);
  return (
    <ReportEditorContext value={editor}>
      <FormContext value={form}>{children}</FormContext>
    </ReportEditorContext>
  );
}
