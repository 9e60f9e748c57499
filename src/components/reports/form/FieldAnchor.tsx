import { createContext, type ReactNode, use } from "react";
import { View, type ViewProps } from "react-native";

/** Each mounted field's view by field id, for scrolling to it. Null where nothing scrolls. */
export const FieldViewsContext = createContext<Map<string, View> | null>(null);

export function FieldAnchor({ fieldId, ...viewProps }: ViewProps & { fieldId: string }): ReactNode {
  const fieldViews = use(FieldViewsContext);

  function registerView(view: View | null): void {
    if (view) fieldViews?.set(fieldId, view);
    else fieldViews?.delete(fieldId);
  }

  return <View ref={registerView} collapsable={false} {...viewProps} />;
}
